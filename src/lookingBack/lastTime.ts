import { createSelector } from '@reduxjs/toolkit';
import { loadJournal } from '../journal/entries';
import { selectEntries } from '../journal/selectors';
import type { JournalEntry } from '../journal/tables';
import { favorites } from '../library/tables';
import { moodDraws } from '../moods/tables';
import { selectDeviceDate } from '../state/deviceSlice';
import type { AppThunk, RootState } from '../state/types';
import { loadRows } from '../storage/load';
import { selectRow, selectRows } from '../storage/selectors';
import { addDays, listDates, type IsoDate } from '../time/isoDate';
import { HOUR_MS, type Instant } from '../time/units';

/** A favorite belongs to a mood if it was saved within this time of its draw. */
const MAX_SAVE_DELAY_MS = 12 * HOUR_MS;

/** What the user saved or wrote on one date. At least one of the two is set. */
export interface LastTime {
  date: IsoDate;
  savedTextId: string | undefined;
  entry: JournalEntry | undefined;
}

interface SavedDraw {
  date: IsoDate;
  moodId: string;
  textId: string;
  savedAt: Instant;
}

/** The dates that can hold the draw of a favorite, in whichever zone the device was. */
function listCandidateDates(savedAt: string): IsoDate[] {
  return listDates(addDays(savedAt.slice(0, 10), -1), 3);
}

/** The draws whose text the user then saved, latest first. */
const selectSavedDraws = createSelector(
  [
    (state: RootState) => selectRows(state, favorites),
    (state: RootState) => selectRows(state, moodDraws),
  ],
  (favoritesByTextId, drawsByDate) => {
    const savedDraws: SavedDraw[] = [];
    for (const { date, draws } of Object.values(drawsByDate)) {
      for (const { moodId, textId, drawnAt } of draws) {
        if (textId in favoritesByTextId) {
          const savedAt = Date.parse(favoritesByTextId[textId].savedAt);
          const delayMs = savedAt - Date.parse(drawnAt);
          if (delayMs >= 0 && delayMs <= MAX_SAVE_DELAY_MS) {
            savedDraws.push({ date, moodId, textId, savedAt });
          }
        }
      }
    }
    return savedDraws.sort((first, second) => second.savedAt - first.savedAt);
  },
);

/** What follows today's last tap on `moodId` belongs to this time, not the last. */
function selectLatestTapTime(state: RootState, moodId: string): Instant {
  const draws = selectRow(state, moodDraws, selectDeviceDate(state))?.draws;
  const tap = draws
    ?.filter(draw => draw.moodId === moodId && draw.trigger === 'moodTap')
    .pop();
  return tap ? Date.parse(tap.drawnAt) : Infinity;
}

/** The text with `openTextId` is on screen already, and is not offered. */
export const selectLastTime = createSelector(
  [
    selectEntries,
    selectSavedDraws,
    selectLatestTapTime,
    (_: RootState, moodId: string) => moodId,
    (_: RootState, _moodId: string, openTextId: string) => openTextId,
  ],
  (entries, savedDraws, tapTime, moodId, openTextId): LastTime | null => {
    const lastEntry = entries.find(
      entry => entry.moodId === moodId && Date.parse(entry.createdAt) < tapTime,
    );
    const lastDraw = savedDraws.find(
      draw =>
        draw.moodId === moodId &&
        draw.textId !== openTextId &&
        draw.savedAt < tapTime,
    );
    const date = [lastEntry?.date, lastDraw?.date].filter(Boolean).sort().pop();
    if (date === undefined) {
      return null;
    }
    return {
      date,
      savedTextId: lastDraw?.date === date ? lastDraw.textId : undefined,
      entry: lastEntry?.date === date ? lastEntry : undefined,
    };
  },
);

/** True if any mood has a saved text or an entry. It says nothing about one mood. */
export const selectHasMoodHistory = createSelector(
  [selectEntries, selectSavedDraws],
  (entries, savedDraws) =>
    savedDraws.length > 0 || entries.some(entry => entry.moodId !== null),
);

/** Loads the journal, and of the draws only today's and those around a favorite. */
export function loadMoodHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const dates = new Set([
      selectDeviceDate(getState()),
      ...Object.values(selectRows(getState(), favorites)).flatMap(favorite =>
        listCandidateDates(favorite.savedAt),
      ),
    ]);
    await dispatch(loadRows(moodDraws, [...dates]));
    await dispatch(loadJournal());
  };
}
