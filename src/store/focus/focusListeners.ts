import { getNextTransition } from '../../domain/focus/focusChain';
import type { CancelTimer } from '../../services/Clock';
import {
  backgroundEntered,
  selectIsForeground,
} from '../environment/environmentSlice';
import { isAppActivation, isDerivedStateOutdated } from '../listenerPredicates';
import type { ListenerContext, RootState } from '../storeTypes';
import { refreshBusyBlocks } from './calendarThunks';
import { createNoiseController } from './createNoiseController';
import { selectIsCalendarOn, selectRunningChain } from './focusSelectors';
import { noiseChosen } from './focusSlice';
import { reconcileChain } from './focusThunks';

/** Stores each transition of the chain as it happens, and keeps the noise in step with it. */
function startChainListeners(context: ListenerContext): void {
  const { dispatch, getState, services, startListening } = context;
  const { clock } = services;
  const noise = createNoiseController(context);
  let cancelTimer: CancelTimer | null = null;

  function updateChain(): void {
    dispatch(reconcileChain());
    noise.updatePlayback();
    const chain = selectRunningChain(getState());
    const transition = chain && getNextTransition(chain);
    // Playing audio keeps the app running in the background, where the timer must stop the noise.
    const isAppRunning = selectIsForeground(getState()) || noise.isPlaying();
    cancelTimer?.();
    cancelTimer =
      transition !== null && isAppRunning
        ? clock.startTimer(transition - clock.getNow(), updateChain)
        : null;
  }

  startListening({
    predicate: (action, state, previousState) =>
      isDerivedStateOutdated(action, state, previousState) ||
      backgroundEntered.match(action),
    effect: updateChain,
  });
  startListening({
    actionCreator: noiseChosen,
    effect: ({ payload }) => noise.playSample(payload),
  });
}

function areBusyBlocksOutdated(
  state: RootState,
  previousState: RootState,
): boolean {
  const isCalendarOn = selectIsCalendarOn(state);
  const isFocusOpened =
    state.ui.tab === 'Focus' && previousState.ui.tab !== 'Focus';
  const hasChainEndChanged =
    selectRunningChain(state)?.end !== selectRunningChain(previousState)?.end;
  return (
    isCalendarOn !== selectIsCalendarOn(previousState) ||
    (isCalendarOn && (isFocusOpened || hasChainEndChanged))
  );
}

export function startFocusListeners(context: ListenerContext): void {
  const { dispatch, startListening } = context;
  startChainListeners(context);

  startListening({
    predicate: (action, state, previousState) =>
      isAppActivation(action, state) ||
      (state.storage.status === 'ready' &&
        areBusyBlocksOutdated(state, previousState)),
    effect: () => dispatch(refreshBusyBlocks()),
  });
}
