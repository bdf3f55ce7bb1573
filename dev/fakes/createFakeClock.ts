import type { TimeFormat } from '../../src/domain/time/formatTime';
import type { CancelTimer, Clock } from '../../src/services/Clock';
import { createEmitter } from './createEmitter';
import { createStoredState, type FakeHost } from './FakeHost';

export type FakeClock = Clock & {
  /** Jumps ahead, then fires the timers that became due, in order. */
  advance(durationMs: number): void;
  /** Stops the clock at `instant`. From then on only `advance` moves it. */
  freezeAt(instant: number): void;
  setTimeFormat(fields: Partial<TimeFormat>): void;
  /** Starts a timer for a fake of the operating system. `getTimerCount` leaves it out. */
  startSystemTimer(delayMs: number, onTimeout: () => void): CancelTimer;
  getTimerCount(): number;
};

type Timer = { dueAt: number; onTimeout: () => void; isSystem: boolean };

/** The largest delay that `setTimeout` accepts. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export function createFakeClock({
  deviceStorage,
  timeZone,
}: FakeHost): FakeClock {
  const time = createStoredState(deviceStorage, 'time', {
    offsetMs: 0,
    frozenAt: null as number | null,
  });
  const timeFormat = createStoredState<TimeFormat>(
    deviceStorage,
    'timeFormat',
    { timeZone, is24Hour: false },
  );
  const changes = createEmitter();
  const timers = new Set<Timer>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function getNow(): number {
    const { frozenAt, offsetMs } = time.get();
    return (frozenAt ?? Date.now()) + offsetMs;
  }

  function scheduleNextTimeout(): void {
    clearTimeout(timeoutId);
    if (timers.size > 0 && time.get().frozenAt === null) {
      const delayMs =
        Math.min(...[...timers].map(timer => timer.dueAt)) - getNow();
      timeoutId = setTimeout(fireDueTimers, Math.min(delayMs, MAX_TIMEOUT_MS));
    }
  }

  function fireDueTimers(): void {
    const dueTimers = [...timers]
      .filter(timer => timer.dueAt <= getNow())
      .sort((a, b) => a.dueAt - b.dueAt);
    // An earlier timer may have cancelled a later one.
    dueTimers.forEach(timer => timers.delete(timer) && timer.onTimeout());
    scheduleNextTimeout();
  }

  function addTimer(
    delayMs: number,
    onTimeout: () => void,
    isSystem: boolean,
  ): CancelTimer {
    const timer = { dueAt: getNow() + delayMs, onTimeout, isSystem };
    timers.add(timer);
    scheduleNextTimeout();
    return () => timers.delete(timer);
  }

  return {
    getNow,
    getTimeFormat: timeFormat.get,
    subscribe: changes.subscribe,
    startTimer: (delayMs, onTimeout) => addTimer(delayMs, onTimeout, false),
    startSystemTimer: (delayMs, onTimeout) =>
      addTimer(delayMs, onTimeout, true),
    getTimerCount: () => [...timers].filter(timer => !timer.isSystem).length,
    advance(durationMs) {
      time.update({ offsetMs: time.get().offsetMs + durationMs });
      fireDueTimers();
    },
    freezeAt: instant => time.update({ frozenAt: instant, offsetMs: 0 }),
    setTimeFormat(fields) {
      timeFormat.update(fields);
      changes.emit();
    },
  };
}
