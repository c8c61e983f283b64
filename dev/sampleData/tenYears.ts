import type { ContentBundle } from '../../src/library/bundleSchema';
import { DAILY_PRAYERS } from '../../src/prayerLog/tables';
import { addDays, listDates } from '../../src/time/isoDate';
import { createSampleEntries } from './journal';
import { createSampleDrawDay, type SampleDraw } from './lookingBack';
import { createSampleLogDay } from './prayerLog';

const LAST_DATE = '2027-01-14';
const DAY_COUNT = 3653;
const ENTRY_COUNT = 10_000;
const DRAW_COUNT = 20_000;
const FAVORITE_COUNT = 100;
const DAYS_PER_FAST = 10;

/** The `rows` of a scenario: ten years of daily use, up to the day before its default date. */
export function createTenYearsOfRows({
  texts,
  programs,
}: ContentBundle): Record<string, unknown[]> {
  const dates = listDates(addDays(LAST_DATE, 1 - DAY_COUNT), DAY_COUNT);
  const moodTexts = texts.filter(text => text.moodIds.length > 0);
  const drawsByDay = dates.map((): SampleDraw[] => []);
  for (let index = 0; index < DRAW_COUNT; index += 1) {
    const text = moodTexts[index % moodTexts.length];
    drawsByDay[index % DAY_COUNT].push([text.moodIds[0], text.id]);
  }

  return {
    journalEntries: createSampleEntries(ENTRY_COUNT, { lastDate: LAST_DATE }),
    moodDraws: dates.map((date, index) =>
      createSampleDrawDay(date, ...drawsByDay[index]),
    ),
    favorites: texts.slice(0, FAVORITE_COUNT).map((text, index) => ({
      textId: text.id,
      savedAt: `${dates[Math.floor((index * DAY_COUNT) / FAVORITE_COUNT)]}T07:00:00.000Z`,
    })),
    prayerLog: dates.map(date => createSampleLogDay(date, DAILY_PRAYERS)),
    fastingDays: dates
      .filter((_, index) => index % DAYS_PER_FAST === 0)
      .map(date => ({
        date,
        status: 'fasted',
        updatedAt: `${date}T18:00:00.000Z`,
      })),
    programCompletions: dates.map((date, index) => ({
      date,
      completions: [{ programId: programs[0].id, dayIndex: (index % 7) + 1 }],
    })),
  };
}
