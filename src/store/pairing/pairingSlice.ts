import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PairedMac } from '../../domain/pairing/pairedMacs';
import type { SyncProblem } from '../../sync/createSyncEngine';

export type PairingError =
  | { kind: 'wrong_code' | 'no_mac' | 'keychain' }
  | { kind: 'sync'; problem: SyncProblem };

type PairingState = {
  /** The keychain's content, or null until it has been read. */
  macs: PairedMac[] | null;
  isPairing: boolean;
  /** Why the last attempt failed. */
  error: PairingError | null;
};

const initialState: PairingState = {
  macs: null,
  isPairing: false,
  error: null,
};

const pairingSlice = createSlice({
  name: 'pairing',
  initialState,
  reducers: {
    pairedMacsChanged(state, { payload }: PayloadAction<PairedMac[]>) {
      state.macs = payload;
    },
    pairingRequested(state, _action: PayloadAction<{ code: string }>) {
      state.isPairing = true;
      state.error = null;
    },
    pairingFinished(state, { payload }: PayloadAction<PairingError | null>) {
      state.isPairing = false;
      state.error = payload;
    },
    pairingErrorDismissed(state) {
      state.error = null;
    },
  },
});

export const pairingReducer = pairingSlice.reducer;
export const {
  pairedMacsChanged,
  pairingErrorDismissed,
  pairingFinished,
  pairingRequested,
} = pairingSlice.actions;
