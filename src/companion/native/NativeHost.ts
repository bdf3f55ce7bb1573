import type { TranscriptHost } from '../scanner/TranscriptHost';

/** What the Mac app gives the bundle. ios/BatnapMac/Host/ScriptHost.swift implements it. */
export interface NativeHost extends TranscriptHost {
  appVersion: string;
  macName: string;
  recorderPath: string;
  createId(): string;
  getTimeZone(): string;
  /** Returns the Unicode date pattern of the user's hour format. */
  getHourPattern(): string;
  /** Returns an id for `cancelTimer`. */
  startTimer(delayMs: number, onTimeout: () => void): number;
  cancelTimer(timerId: number): void;
  writeLog(message: string): void;
  showPanel(panelJson: string): void;
  /** Runs `method` of HostRequests.swift. `onReply` gets an error's description, or null and the result. */
  sendRequest(
    method: string,
    requestArguments: unknown[],
    onReply: (errorMessage: string | null, result: unknown) => void,
  ): void;
}

/** `filesChanged` carries the changed paths, and `command` the parameters of `runCommand`. */
export type NativeEventName =
  | 'command'
  | 'cloudChanged'
  | 'filesChanged'
  | 'timeChanged'
  | 'transactionUpdated';

export type NativeEventHandler = (
  name: NativeEventName,
  values: string[],
) => void;
