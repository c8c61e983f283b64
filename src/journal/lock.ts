import { getTranslator } from '../i18n/i18n';
import type { AuthenticationResult } from '../services/authenticator';
import { selectLanguage } from '../settings/selectors';
import type { AppThunk, RootState } from '../state/types';
import { selectUnreadableKeys, selectRow } from '../storage/selectors';
import { DOCUMENT_ID } from '../storage/table';
import { updateDocument } from '../storage/write';
import { journalUnlocked, selectUnlockSession } from './journalSlice';
import { journalLock } from './tables';

/** Prompts are serialized, so that a double tap shows one. */
const PROMPT_TASK_KEY = 'journal/prompt';

/** A damaged setting counts as on: its default would silently remove the lock. */
export function selectIsJournalLockEnabled(state: RootState): boolean {
  return (
    selectRow(state, journalLock, DOCUMENT_ID)?.isEnabled ??
    selectUnreadableKeys(state, journalLock).length > 0
  );
}

export function selectIsJournalLocked(state: RootState): boolean {
  return selectIsJournalLockEnabled(state) && !selectUnlockSession(state);
}

/** True if the lock is on, but opened without authentication. */
export function selectIsJournalLockBypassed(state: RootState): boolean {
  return (
    selectIsJournalLockEnabled(state) &&
    selectUnlockSession(state)?.isAuthenticated === false
  );
}

/** Unlocks unless the result is `denied`: a phone that cannot ask must not lock its owner out. */
function authenticateOwner(
  purpose: 'unlock' | 'enable' | 'disable',
): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch, getState, { services }) => {
    const t = getTranslator(selectLanguage(getState()));
    const result = await services.authenticator.authenticate({
      title: t(`journal.lock.prompts.${purpose}`),
      cancelLabel: t('common.cancel'),
    });
    if (result !== 'denied') {
      dispatch(
        journalUnlocked({
          startedAt: services.clock.now(),
          isAuthenticated: result === 'authenticated',
        }),
      );
    }
    return result;
  };
}

/** Prompts if the journal is locked. Resolves to true if it is open afterwards. */
export function unlockJournal(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { taskQueue }) =>
    taskQueue.run(PROMPT_TASK_KEY, async () => {
      if (selectIsJournalLocked(getState())) {
        await dispatch(authenticateOwner('unlock'));
      }
      return !selectIsJournalLocked(getState());
    });
}

/** A phone that cannot ask for authentication can turn the lock off, but not on. */
export function setJournalLockEnabled(
  isEnabled: boolean,
): AppThunk<Promise<AuthenticationResult>> {
  return async dispatch => {
    const result = await dispatch(
      authenticateOwner(isEnabled ? 'enable' : 'disable'),
    );
    const isAllowed = isEnabled
      ? result === 'authenticated'
      : result !== 'denied';
    if (isAllowed) {
      await dispatch(updateDocument(journalLock, { isEnabled }));
    }
    return result;
  };
}
