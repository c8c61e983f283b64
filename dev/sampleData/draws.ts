import type { DrawState } from '../../src/moods/tables';

/** Three mood taps on the default date of a scenario: a free user's daily limit. */
export const EXHAUSTED_DRAW_STATE: DrawState = {
  date: '2027-01-15',
  taps: [
    { moodId: 'gratitude', textIds: ['quran-14-7', 'quran-2-152'] },
    { moodId: 'hope', textIds: ['quran-94-5-6'] },
    { moodId: 'anxiety', textIds: ['quran-13-28'] },
  ],
  recentTextIds: ['quran-14-7', 'quran-2-152', 'quran-94-5-6', 'quran-13-28'],
};
