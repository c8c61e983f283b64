import { v4 as createUuid } from 'uuid';
import { retainText } from '../library/retainText';
import { selectDeviceTimeZone } from '../state/deviceSlice';
import type { AppThunk, RootState } from '../state/types';
import { deleteRow, saveRows, type WriteThunk } from '../storage/write';
import { getZonedDate } from '../time/timeZone';
import type { Instant } from '../time/units';
import {
  convertToDraft,
  getNextTimestamp,
  hasUnsavedChanges,
  type DraftChanges,
} from './draftRules';
import { draftWriteFailed, unstoredDraftDropped } from './journalSlice';
import { selectDrafts, selectEntryById } from './selectors';
import { journalDrafts, type JournalDraft } from './tables';

/** The entry or draft to open, or else the links of a new entry. */
export interface DraftTarget {
  entryId?: string;
  textId?: string;
  moodId?: string;
  programDayRef?: string;
}

function getCreationFields(
  state: RootState,
  now: Instant,
): Pick<JournalDraft, 'date' | 'createdAt'> {
  return {
    date: getZonedDate(now, selectDeviceTimeZone(state)),
    createdAt: new Date(now).toISOString(),
  };
}

function findDraft(
  state: RootState,
  { entryId, textId, programDayRef }: DraftTarget,
): JournalDraft | undefined {
  const drafts = selectDrafts(state);
  if (entryId !== undefined) {
    const entry = selectEntryById(state, entryId);
    return (
      drafts.find(draft => draft.id === entryId) ??
      (entry && convertToDraft(entry))
    );
  }
  return drafts.find(
    draft =>
      !selectEntryById(state, draft.id) &&
      draft.textId === (textId ?? null) &&
      draft.programDayRef === (programDayRef ?? null),
  );
}

/**
 * Returns the unsaved draft for `target`, or else a new one with its own id,
 * which therefore replaces no other. Writes nothing.
 */
export function openDraft(target: DraftTarget): AppThunk<JournalDraft> {
  return (_, getState, { services }) => {
    const creationFields = getCreationFields(getState(), services.clock.now());
    return (
      findDraft(getState(), target) ?? {
        id: createUuid(),
        type: 'thought',
        title: '',
        body: '',
        moodId: target.moodId ?? null,
        textId: target.textId ?? null,
        programDayRef: target.programDayRef ?? null,
        ...creationFields,
        updatedAt: creationFields.createdAt,
      }
    );
  };
}

function storeDraft(draft: JournalDraft): AppThunk<Promise<void>> {
  return async dispatch => {
    const isStored = await dispatch(saveRows(journalDrafts, [draft]));
    dispatch(
      isStored ? unstoredDraftDropped(draft.id) : draftWriteFailed(draft),
    );
  };
}

export function discardDraft(id: string): WriteThunk {
  return async dispatch => {
    const isDeleted = await dispatch(deleteRow(journalDrafts, id));
    if (isDeleted) {
      dispatch(unstoredDraftDropped(id));
    }
    return isDeleted;
  };
}

/** Returns the changed draft at once, and stores it in the background. */
export function editDraft(
  draft: JournalDraft,
  changes: DraftChanges,
): AppThunk<JournalDraft> {
  return (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const entry = selectEntryById(getState(), draft.id);
    // An entry is dated by its first character, however long the editor was open.
    const isFirstInput = !entry && !hasUnsavedChanges(draft, entry);
    const editedDraft = {
      ...draft,
      ...changes,
      ...(isFirstInput && getCreationFields(getState(), now)),
      updatedAt: getNextTimestamp(draft.updatedAt, now),
    };
    if (isFirstInput && editedDraft.textId !== null) {
      dispatch(retainText(editedDraft.textId));
    }
    if (hasUnsavedChanges(editedDraft, entry)) {
      dispatch(storeDraft(editedDraft));
    } else {
      dispatch(discardDraft(draft.id));
    }
    return editedDraft;
  };
}
