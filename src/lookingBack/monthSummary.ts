import { createSelector } from '@reduxjs/toolkit';
import { selectEntries } from '../journal/selectors';
import type { JournalEntry } from '../journal/tables';
import { moodDraws, type MoodDraw } from '../moods/tables';
import type { DailyCompletions } from '../programs/completions';
import { programCompletionsTable } from '../programs/tables';
import type { AppThunk, RootState } from '../state/types';
import { createMonthRowsSelector, loadMonthRows } from '../storage/monthRows';
import { listDatesOfMonth, type IsoDate, type IsoMonth } from '../time/isoDate';

export interface DaySummary {
  /** The moods that were tapped or set on an entry, each once, latest first. */
  moodIds: string[];
  /** One draw for each text. */
  draws: MoodDraw[];
  entries: JournalEntry[];
  completions: DailyCompletions['completions'];
}

/** Holds every date of one month. */
export type MonthSummary = Record<IsoDate, DaySummary>;

export interface MoodDayCount {
  moodId: string;
  dayCount: number;
}

function listMoodIds(draws: MoodDraw[], entries: JournalEntry[]): string[] {
  const moodEvents = [
    ...draws
      .filter(draw => draw.trigger === 'moodTap')
      .map(({ moodId, drawnAt }) => ({ moodId, at: Date.parse(drawnAt) })),
    ...entries.map(({ moodId, createdAt }) => ({
      moodId,
      at: Date.parse(createdAt),
    })),
  ].sort((first, second) => second.at - first.at);
  return [...new Set(moodEvents.flatMap(event => event.moodId ?? []))];
}

const selectMonthEntries = createSelector(
  [selectEntries, (_: RootState, month: IsoMonth) => month],
  (entries, month) => entries.filter(entry => entry.date.startsWith(month)),
);

export const selectMonthSummary = createSelector(
  [
    selectMonthEntries,
    createMonthRowsSelector(moodDraws),
    createMonthRowsSelector(programCompletionsTable),
    (_: RootState, month: IsoMonth) => month,
  ],
  (monthEntries, drawsByDate, completionsByDate, month): MonthSummary => {
    const summary: MonthSummary = {};
    for (const date of listDatesOfMonth(month)) {
      const draws = drawsByDate[date]?.draws ?? [];
      const entries = monthEntries.filter(entry => entry.date === date);
      summary[date] = {
        moodIds: listMoodIds(draws, entries),
        draws: [...new Map(draws.map(draw => [draw.textId, draw])).values()],
        entries,
        completions: completionsByDate[date]?.completions ?? [],
      };
    }
    return summary;
  },
);

export function isDayEmpty({
  draws,
  entries,
  completions,
}: DaySummary): boolean {
  return draws.length + entries.length + completions.length === 0;
}

/** The number of days with each mood, most frequent first. */
export function countDaysByMood(summary: MonthSummary): MoodDayCount[] {
  const moodIds = Object.values(summary).flatMap(day => day.moodIds);
  return [...new Set(moodIds)]
    .map(moodId => ({
      moodId,
      dayCount: moodIds.filter(id => id === moodId).length,
    }))
    .sort((first, second) => second.dayCount - first.dayCount);
}

/** Loads the draws and program days of `month`. Resolves to false if that fails. */
export function loadMonth(month: IsoMonth): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const results = await Promise.all([
      dispatch(loadMonthRows(moodDraws, month)),
      dispatch(loadMonthRows(programCompletionsTable, month)),
    ]);
    return results.every(Boolean);
  };
}
