import { Dimensions } from 'react-native';
import type { Logger } from '../services/Logger';
import type { TiltSensor } from '../services/TiltSensor';

const UPDATE_INTERVAL_MS = 50;

type Gravity = { x: number; y: number };

/** Returns the roll of the interface. `gravity` is in the device's portrait axes, in g. */
function getRoll({ x, y }: Gravity): number {
  const { width, height } = Dimensions.get('screen');
  const sidewaysGravity = width > height ? y * Math.sign(x) : x;
  return Math.asin(Math.max(-1, Math.min(1, sidewaysGravity)));
}

/** Returns a sensor whose subscribers share one stream of gravity readings. */
export function createSystemTiltSensor(
  loadSensors: () => Promise<typeof import('react-native-sensors')>,
  logger: Logger,
): TiltSensor {
  const listeners = new Set<(rollRadians: number) => void>();
  let subscription: { unsubscribe(): void } | null = null;

  async function startSensor(): Promise<void> {
    const { gravity, setUpdateIntervalForType } = await loadSensors();
    if (listeners.size === 0 || subscription !== null) {
      return;
    }
    setUpdateIntervalForType('gravity', UPDATE_INTERVAL_MS);
    subscription = gravity.subscribe({
      next: reading =>
        listeners.forEach(listener => listener(getRoll(reading))),
      // A simulator has no sensor, and the bat then hangs straight.
      error: () => {},
    });
  }

  return {
    subscribe(onTilt) {
      listeners.add(onTilt);
      startSensor().catch(error =>
        logger.logError('Starting the gravity sensor failed', error),
      );
      return () => {
        listeners.delete(onTilt);
        if (listeners.size === 0) {
          subscription?.unsubscribe();
          subscription = null;
        }
      };
    },
  };
}
