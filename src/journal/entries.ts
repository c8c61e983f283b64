import type { AppThunk } from '../state/types';
import { loadTable } from '../storage/load';
import { deleteRow, saveRows, type WriteThunk } from '../storage/write';
import { canSaveDraft, convertToEntry } from './draftRules';
import { discardDraft } from './drafts';
import { selectIsDraftOverLimit } from './selectors';
import { journalDrafts, journalEntries, type JournalDraft } from './tables';

type SaveEntryResult = 'saved' | 'invalid' | 'limitReached' | 'failed';

/** Loads entries and drafts unless they are loaded. Resolves to false if that fails. */
export function loadJournal(): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const results = await Promise.all([
      dispatch(loadTable(journalEntries)),
      dispatch(loadTable(journalDrafts)),
    ]);
    return results.every(Boolean);
  };
}

/** Stores `draft` as a new or changed entry. The draft is kept unless the result is `saved`. */
export function saveEntry(
  draft: JournalDraft,
): AppThunk<Promise<SaveEntryResult>> {
  return (dispatch, getState, { services, taskQueue }) =>
    // Serialized, so that two saves cannot both take the last free entry.
    taskQueue.run('journal/save', async () => {
      if (!canSaveDraft(draft)) {
        return 'invalid';
      }
      if (!(await dispatch(loadTable(journalEntries)))) {
        return 'failed';
      }
      if (selectIsDraftOverLimit(getState(), draft)) {
        return 'limitReached';
      }
      const entry = convertToEntry(draft, services.clock.now());
      if (!(await dispatch(saveRows(journalEntries, [entry])))) {
        return 'failed';
      }
      await dispatch(discardDraft(draft.id));
      return 'saved';
    });
}

export function deleteEntry(id: string): WriteThunk {
  // The draft goes first: without its entry it would show as a new one.
  return async dispatch =>
    (await dispatch(discardDraft(id))) &&
    dispatch(deleteRow(journalEntries, id));
}
