import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { tableLoaded } from '../storage/storageSlice';
import type { Instant } from '../time/units';
import { journalDrafts, type JournalDraft } from './tables';

interface UnlockSession {
  startedAt: Instant;
  /** False if the journal opened because the phone could not ask for authentication. */
  isAuthenticated: boolean;
}

interface JournalState {
  unlockSession: UnlockSession | null;
  /** Drafts whose last write failed, by id. They last until the app is killed. */
  unstoredDrafts: Record<string, JournalDraft>;
}

declare module '../state/types' {
  interface RootState {
    journal: JournalState;
  }
}

const initialState: JournalState = { unlockSession: null, unstoredDrafts: {} };

export const journalSlice = createSlice({
  name: 'journal',
  initialState,
  reducers: {
    journalUnlocked(state, action: PayloadAction<UnlockSession>) {
      state.unlockSession = action.payload;
    },
    journalLocked(state) {
      state.unlockSession = null;
    },
    draftWriteFailed(state, { payload: draft }: PayloadAction<JournalDraft>) {
      state.unstoredDrafts[draft.id] = draft;
    },
    unstoredDraftDropped(state, { payload: id }: PayloadAction<string>) {
      delete state.unstoredDrafts[id];
    },
  },
  extraReducers: builder =>
    // "Delete all data" reloads each table as empty.
    builder.addCase(tableLoaded, (state, { payload }) => {
      if (payload.tableName === journalDrafts.name) {
        state.unstoredDrafts = {};
      }
    }),
  selectors: {
    selectHasDraftWriteFailed: (state, id: string) =>
      id in state.unstoredDrafts,
    selectUnlockSession: state => state.unlockSession,
    selectUnstoredDrafts: state => state.unstoredDrafts,
  },
});

export const {
  journalUnlocked,
  journalLocked,
  draftWriteFailed,
  unstoredDraftDropped,
} = journalSlice.actions;
export const {
  selectHasDraftWriteFailed,
  selectUnlockSession,
  selectUnstoredDrafts,
} = journalSlice.selectors;
