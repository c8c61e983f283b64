import { createSelector } from '@reduxjs/toolkit';
import { selectLimits } from '../premium/selectors';
import { selectDeviceTimeZone } from '../state/deviceSlice';
import type { RootState } from '../state/types';
import {
  selectUnreadableKeys,
  selectDocument,
  selectRow,
  selectRows,
  selectTableStatus,
} from '../storage/selectors';
import type { IsoDate } from '../time/isoDate';
import { getZonedDate } from '../time/timeZone';
import { hasUnsavedChanges } from './draftRules';
import { selectUnstoredDrafts } from './journalSlice';
import { compareNewestFirst, createEntrySorter } from './sortEntries';
import {
  journalDrafts,
  journalEntries,
  lastExport,
  type JournalDraft,
  type JournalEntry,
} from './tables';

const sortEntries = createEntrySorter();

export function selectIsJournalLoaded(state: RootState): boolean {
  return (
    selectTableStatus(state, journalEntries) === 'loaded' &&
    selectTableStatus(state, journalDrafts) === 'loaded'
  );
}

/** The loaded entries, newest first. Show them only inside a `JournalGate`. */
export function selectEntries(state: RootState): JournalEntry[] {
  return sortEntries(selectRows(state, journalEntries));
}

export function selectEntryById(
  state: RootState,
  id: string,
): JournalEntry | undefined {
  return selectRow(state, journalEntries, id);
}

/** The drafts that hold unsaved changes, newest first. */
export const selectDrafts = createSelector(
  [
    (state: RootState) => selectRows(state, journalDrafts),
    selectUnstoredDrafts,
    (state: RootState) => selectRows(state, journalEntries),
  ],
  (storedDrafts, unstoredDrafts, entries): JournalDraft[] =>
    Object.values({ ...storedDrafts, ...unstoredDrafts })
      .filter(draft => hasUnsavedChanges(draft, entries[draft.id]))
      .sort(compareNewestFirst),
);

/** The unsaved draft with `id`, or else the saved entry. */
export function selectDraftOrEntry(
  state: RootState,
  id: string,
): JournalDraft | JournalEntry | undefined {
  return (
    selectDrafts(state).find(draft => draft.id === id) ??
    selectEntryById(state, id)
  );
}

const selectLimitedEntryCount = createSelector(
  [selectEntries],
  entries => entries.filter(entry => entry.programDayRef === null).length,
);

export function selectIsEntryLimitReached(state: RootState): boolean {
  return selectLimitedEntryCount(state) >= selectLimits(state).journalEntries;
}

/** The limit applies neither to edits nor to program notes. */
export function selectIsDraftOverLimit(
  state: RootState,
  draft: JournalDraft,
): boolean {
  return (
    draft.programDayRef === null &&
    !selectEntryById(state, draft.id) &&
    selectIsEntryLimitReached(state)
  );
}

export function selectUnreadableEntryCount(state: RootState): number {
  return (
    selectUnreadableKeys(state, journalEntries).length +
    selectUnreadableKeys(state, journalDrafts).length
  );
}

export function selectLastExportDate(state: RootState): IsoDate | null {
  const { exportedAt } = selectDocument(state, lastExport);
  return exportedAt === null
    ? null
    : getZonedDate(Date.parse(exportedAt), selectDeviceTimeZone(state));
}
