import { v4 as createUuid } from 'uuid';
import { retainText } from '../library/retainText';
import { selectDeviceTimeZone } from '../state/deviceSlice';
import type { AppThunk, RootState } from '../state/types';
import { keepNewerRow } from '../storage/table';
import {
  deleteRow,
  saveRows,
  updateRow,
  type WriteThunk,
} from '../storage/write';
import type { IsoDate } from '../time/isoDate';
import { getZonedDate } from '../time/timeZone';
import type { Instant } from '../time/units';
import {
  convertToDraft,
  getNextTimestamp,
  hasUnsavedChanges,
  type DraftChanges,
} from './draftRules';
import {
  draftWriteFailed,
  selectUnstoredDrafts,
  unstoredDraftDropped,
} from './journalSlice';
import { selectDraftOrEntry, selectDrafts, selectEntryById } from './selectors';
import { journalDrafts, type EntryType, type JournalDraft } from './tables';

/** The entry or draft to open, or else the type and links of a new entry. */
export interface DraftTarget {
  entryId?: string;
  type?: EntryType;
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
  { entryId, type, textId, programDayRef }: DraftTarget,
  today: IsoDate,
): JournalDraft | undefined {
  if (entryId !== undefined) {
    const stored = selectDraftOrEntry(state, entryId);
    return stored && convertToDraft(stored);
  }
  return selectDrafts(state).find(
    draft =>
      !selectEntryById(state, draft.id) &&
      draft.textId === (textId ?? null) &&
      draft.programDayRef === (programDayRef ?? null) &&
      (type === undefined || draft.type === type) &&
      // An older draft would give a new entry its date. A program day can span dates.
      (draft.date === today || programDayRef !== undefined),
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
      findDraft(getState(), target, creationFields.date) ?? {
        id: createUuid(),
        type: target.type ?? 'thought',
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

/** Writes each draft whose last write failed, unless a newer version is stored first. */
export function retryDraftWrites(): AppThunk {
  return (dispatch, getState) => {
    Object.values(selectUnstoredDrafts(getState())).forEach(async draft => {
      const isStored = await dispatch(
        updateRow(journalDrafts, draft.id, stored =>
          stored ? keepNewerRow(stored, draft) : draft,
        ),
      );
      if (isStored) {
        dispatch(unstoredDraftDropped(draft.id));
      }
    });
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
