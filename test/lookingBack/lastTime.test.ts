import { createSampleEntry } from '../../dev/sampleData/journal';
import {
  createSampleDrawDay,
  SAMPLE_HISTORY,
} from '../../dev/sampleData/lookingBack';
import {
  loadMoodHistory,
  selectLastTime,
} from '../../src/lookingBack/lastTime';
import { startTestApp } from '../support/testApp';

async function findLastTime(rows, moodId, openTextId = 'quran-1-5') {
  const app = await (await startTestApp({ rows })).restart();
  await app.dispatch(loadMoodHistory());
  return app.select(selectLastTime, moodId, openTextId);
}

test('the text saved and the entry written on one day are offered together', async () => {
  expect(await findLastTime(SAMPLE_HISTORY, 'anxiety')).toMatchObject({
    date: '2027-01-05',
    savedTextId: 'quran-2-153',
    entry: { id: 'exam' },
  });
});

test('a mood with draws but nothing saved offers nothing', async () => {
  expect(await findLastTime(SAMPLE_HISTORY, 'hope')).toBeNull();
});

test('only the latest day is offered', async () => {
  const entry = createSampleEntry({ date: '2027-01-11', moodId: 'anxiety' });
  expect(
    await findLastTime(
      { ...SAMPLE_HISTORY, journalEntries: [entry] },
      'anxiety',
    ),
  ).toEqual({ date: '2027-01-11', entry });
});

test('the text on screen is not offered', async () => {
  const rows = { ...SAMPLE_HISTORY, journalEntries: [] };
  expect(await findLastTime(rows, 'anxiety', 'quran-2-153')).toBeNull();
});

test('a text saved a day after its draw does not belong to that mood', async () => {
  const favorites = [
    { textId: 'quran-89-27-30', savedAt: '2027-01-09T12:00:00.000Z' },
  ];
  expect(
    await findLastTime({ ...SAMPLE_HISTORY, favorites }, 'peace'),
  ).toBeNull();
});

test('an entry written since the current tap is not the last time', async () => {
  const date = '2027-01-15';
  const rows = {
    moodDraws: [createSampleDrawDay(date, ['hope', 'quran-16-40'])],
    journalEntries: [
      createSampleEntry({
        id: 'before',
        date,
        moodId: 'hope',
        createdAt: `${date}T03:00:00.000Z`,
      }),
      createSampleEntry({
        id: 'after',
        date,
        moodId: 'hope',
        createdAt: `${date}T06:05:00.000Z`,
      }),
    ],
  };
  expect((await findLastTime(rows, 'hope')).entry.id).toBe('before');
});
