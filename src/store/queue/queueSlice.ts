import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DraftContent } from '../../domain/queue/queueDraftSchema';

type QueueState = {
  /** The ticked items. An id whose item is no longer queued has no effect. */
  selectedIds: Record<string, true>;
  /** The form's latest changes, until the listener stores them. */
  pendingDraft: DraftContent | null;
};

const initialState: QueueState = { selectedIds: {}, pendingDraft: null };

const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    selectionChanged(
      state,
      { payload }: PayloadAction<{ itemIds: string[]; isSelected: boolean }>,
    ) {
      for (const itemId of payload.itemIds) {
        if (payload.isSelected) {
          state.selectedIds[itemId] = true;
        } else {
          delete state.selectedIds[itemId];
        }
      }
    },
    selectionCleared(state) {
      state.selectedIds = {};
    },
    draftChanged(state, action: PayloadAction<DraftContent>) {
      state.pendingDraft = action.payload;
    },
    pendingDraftCleared(state) {
      state.pendingDraft = null;
    },
  },
});

export const queueReducer = queueSlice.reducer;
export const {
  draftChanged,
  pendingDraftCleared,
  selectionChanged,
  selectionCleared,
} = queueSlice.actions;
