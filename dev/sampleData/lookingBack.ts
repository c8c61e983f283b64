import type { MoodDraw, MoodDrawDay } from '../../src/moods/tables';
import type { IsoDate } from '../../src/time/isoDate';
import { HOUR_MS, MINUTE_MS } from '../../src/time/units';
import { createSampleEntry } from './journal';

export type SampleDraw = [
  moodId: string,
  textId: string,
  trigger?: MoodDraw['trigger'],
];

/** The draws of one date, a minute apart from 06:00 UTC. */
export function createSampleDrawDay(
  date: IsoDate,
  ...draws: SampleDraw[]
): MoodDrawDay {
  const start = Date.parse(date) + 6 * HOUR_MS;
  return {
    date,
    draws: draws.map(([moodId, textId, trigger = 'moodTap'], index) => ({
      id: `draw-${date}-${index}`,
      moodId,
      textId,
      trigger,
      drawnAt: new Date(start + index * MINUTE_MS).toISOString(),
    })),
  };
}

/** The `rows` of a scenario: moods, entries and a program day up to 15 January 2027. */
export const SAMPLE_HISTORY = {
  moodDraws: [
    createSampleDrawDay('2026-12-30', ['hope', 'quran-16-40']),
    createSampleDrawDay('2027-01-02', ['weariness', 'quran-4-28']),
    createSampleDrawDay('2027-01-04', ['anxiety', 'quran-2-153']),
    createSampleDrawDay(
      '2027-01-05',
      ['anxiety', 'quran-2-153'],
      ['hope', 'quran-16-40'],
    ),
    createSampleDrawDay('2027-01-08', ['peace', 'quran-89-27-30']),
    createSampleDrawDay('2027-01-10', ['sadness', 'quran-3-139']),
    createSampleDrawDay('2027-01-13', ['gratitude', 'quran-16-53']),
    createSampleDrawDay('2027-01-15', ['gratitude', 'quran-2-152']),
  ],
  favorites: [{ textId: 'quran-2-153', savedAt: '2027-01-05T06:00:30.000Z' }],
  programCompletions: [
    {
      date: '2027-01-05',
      completions: [{ programId: 'gratitude', dayIndex: 1 }],
    },
  ],
  journalEntries: [
    createSampleEntry({
      id: 'exam',
      date: '2027-01-05',
      type: 'prayer',
      title: 'Before the exam',
      body: 'I have done what I could. The rest is with You.',
      moodId: 'anxiety',
      textId: 'quran-2-153',
    }),
    createSampleEntry({ id: 'morning', date: '2027-01-12' }),
  ],
};
