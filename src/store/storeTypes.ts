import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

/** What a listener receives when the store starts. */
export type ListenerContext = {
  dispatch: AppDispatch;
  getState: () => RootState;
  services: Services;
  startListening: TypedStartListening<RootState, AppDispatch>;
  /** Resolves when no listener effect is running. An effect must not await it. */
  waitForListeners: () => Promise<void>;
};
