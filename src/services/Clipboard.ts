export interface Clipboard {
  /** May show the system's paste prompt. A refusal gives an empty string. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}
