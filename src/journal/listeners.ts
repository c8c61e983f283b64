import { appResumed, selectIsForeground } from '../state/deviceSlice';
import { launchSucceeded } from '../state/launchSlice';
import type { StartListening } from '../state/types';
import { SECOND_MS } from '../time/units';
import { retryDraftWrites } from './drafts';
import { journalLocked, selectUnlockSession } from './journalSlice';
import { selectIsJournalLockEnabled } from './lock';

const RESUME_AFTER_PROMPT_TIMEOUT_MS = 3 * SECOND_MS;

export function registerJournalListeners(startListening: StartListening): void {
  // `inactive` counts as foreground: iOS reports it during its own Face ID prompt.
  startListening({
    predicate: (_, state, previousState) =>
      selectIsForeground(previousState) && !selectIsForeground(state),
    effect: (_, { dispatch }) => {
      dispatch(journalLocked());
    },
  });

  // The user frees space outside the app, and a background app can be killed.
  startListening({
    predicate: (_, state, previousState) =>
      selectIsForeground(state) !== selectIsForeground(previousState),
    effect: (_, { dispatch }) => {
      dispatch(retryDraftWrites());
    },
  });

  // Android's passcode screen is another activity, so its result can arrive in
  // the background. That unlock holds only if the app resumes right after it.
  startListening({
    actionCreator: appResumed,
    effect: (_, { dispatch, getState, extra }) => {
      const session = selectUnlockSession(getState());
      if (
        session &&
        Math.abs(extra.services.clock.now() - session.startedAt) >
          RESUME_AFTER_PROMPT_TIMEOUT_MS
      ) {
        dispatch(journalLocked());
      }
    },
  });

  // The system captures the preview before JavaScript hears of it, so it is hidden in advance.
  startListening({
    predicate: (action, state, previousState) =>
      launchSucceeded.match(action) ||
      selectIsJournalLockEnabled(state) !==
        selectIsJournalLockEnabled(previousState),
    effect: (_, { getState, extra }) => {
      extra.services.authenticator.setPreviewHidden(
        selectIsJournalLockEnabled(getState()),
      );
    },
  });
}
