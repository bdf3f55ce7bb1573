import type { TimeFormat } from '../domain/time/formatTime';
import type { Unsubscribe } from './Subscription';

export type CancelTimer = () => void;

export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  getNow(): number;
  getTimeFormat(): TimeFormat;
  startTimer(delayMs: number, onTimeout: () => void): CancelTimer;
  /** Calls `onChange` when the system time, the time zone or the 24-hour setting changes. */
  subscribe(onChange: () => void): Unsubscribe;
}
