export interface Logger {
  /** Writes to the device console. `message` must not contain the user's text. */
  logError(message: string, error: unknown): void;
}
