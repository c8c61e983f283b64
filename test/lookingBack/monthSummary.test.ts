import { createSampleEntry } from '../../dev/sampleData/journal';
import {
  createSampleDrawDay,
  SAMPLE_HISTORY,
} from '../../dev/sampleData/lookingBack';
import {
  countDaysByMood,
  loadMonth,
  selectMonthSummary,
} from '../../src/lookingBack/monthSummary';
import { moodDraws } from '../../src/moods/tables';
import { selectRows } from '../../src/storage/selectors';
import { restartWithJournal } from '../support/journal';
import { startTestApp } from '../support/testApp';

async function openJanuary(rows) {
  const app = await restartWithJournal(await startTestApp({ rows }));
  await app.dispatch(loadMonth('2027-01'));
  return { app, summary: app.select(selectMonthSummary, '2027-01') };
}

test('a day holds its moods, texts, entries and program days', async () => {
  const { summary } = await openJanuary(SAMPLE_HISTORY);
  expect(summary['2027-01-05']).toMatchObject({
    moodIds: ['anxiety', 'hope'],
    draws: [{ textId: 'quran-2-153' }, { textId: 'quran-16-40' }],
    entries: [{ id: 'exam' }],
    completions: [{ programId: 'gratitude', dayIndex: 1 }],
  });
});

test('the draws before the previous month are not loaded', async () => {
  const { app } = await openJanuary({
    moodDraws: [createSampleDrawDay('2026-11-30', ['hope', 'quran-16-40'])],
  });
  expect(app.select(selectRows, moodDraws)).toEqual({});
});

test('Another after midnight is no mood of the new day', async () => {
  const { summary } = await openJanuary({
    moodDraws: [
      createSampleDrawDay('2027-01-03', ['hope', 'quran-16-40', 'another']),
    ],
  });
  expect(summary['2027-01-03'].moodIds).toEqual([]);
});

test('the mood of an entry shows without a draw', async () => {
  const { summary } = await openJanuary({
    journalEntries: [
      createSampleEntry({ date: '2027-01-03', moodId: 'grief' }),
    ],
  });
  expect(summary['2027-01-03'].moodIds).toEqual(['grief']);
});

test('a mood counts once a day, most frequent first', async () => {
  const { summary } = await openJanuary({
    moodDraws: [
      createSampleDrawDay(
        '2027-01-02',
        ['hope', 'a'],
        ['hope', 'b'],
        ['hope', 'c'],
      ),
      createSampleDrawDay('2027-01-03', ['peace', 'd']),
      createSampleDrawDay('2027-01-04', ['peace', 'e']),
    ],
  });
  expect(countDaysByMood(summary)).toEqual([
    { moodId: 'peace', dayCount: 2 },
    { moodId: 'hope', dayCount: 1 },
  ]);
});
