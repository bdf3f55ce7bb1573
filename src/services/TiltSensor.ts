import type { Unsubscribe } from './Subscription';

export interface TiltSensor {
  /** Reports the device's roll in radians, positive clockwise, until unsubscribed. */
  subscribe(onTilt: (rollRadians: number) => void): Unsubscribe;
}
