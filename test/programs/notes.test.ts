import { createSampleEntries } from '../../dev/sampleData/journal';
import { editDraft, openDraft } from '../../src/journal/drafts';
import { loadJournal } from '../../src/journal/entries';
import { selectIsEntryLimitReached } from '../../src/journal/selectors';
import { getNoteTarget, selectNotes } from '../../src/programs/notes';
import { selectProgramById } from '../../src/programs/selectors';
import { markDayDone } from '../../src/programs/thunks';
import { startTestApp } from '../support/testApp';

/** Resolves while the draft's write is still pending, as after a keystroke. */
async function typeNote(app, body) {
  await app.dispatch(loadJournal());
  const program = app.select(selectProgramById, 'gratitude');
  const draft = app.dispatch(
    openDraft(getNoteTarget(program, program.days[0])),
  );
  app.dispatch(editDraft(draft, { body }));
}

function markFirstDayDone(app) {
  return app.dispatch(markDayDone('gratitude', 1));
}

function getNotes(app) {
  return app.select(selectNotes, 'gratitude:1');
}

test('the note becomes a journal entry that names its day and links its text', async () => {
  const app = await startTestApp({ language: 'tr' });
  await typeNote(app, 'Sıcak ekmek');
  await markFirstDayDone(app);
  expect(getNotes(app)).toMatchObject([
    {
      type: 'gratitude',
      title: 'Şükür · 1. gün',
      body: 'Sıcak ekmek',
      textId: 'quran-16-18',
    },
  ]);
});

test('a blank note creates no entry', async () => {
  const app = await startTestApp();
  await typeNote(app, ' \n');
  expect(await markFirstDayDone(app)).toEqual({
    isDone: true,
    noteResult: 'empty',
  });
  expect(getNotes(app)).toEqual([]);
});

test('a note is saved when the 30 free entries are used', async () => {
  const app = await startTestApp({
    rows: { journalEntries: createSampleEntries(30) },
  });
  await typeNote(app, 'Warm bread');
  expect((await markFirstDayDone(app)).noteResult).toBe('saved');
});

test('a note does not use the last free entry', async () => {
  const app = await startTestApp({
    rows: { journalEntries: createSampleEntries(29) },
  });
  await typeNote(app, 'Warm bread');
  await markFirstDayDone(app);
  expect(app.select(selectIsEntryLimitReached)).toBe(false);
});

test('a note over 5,000 characters leaves the day available', async () => {
  const app = await startTestApp();
  await typeNote(app, 'a'.repeat(5001));
  expect(await markFirstDayDone(app)).toEqual({
    isDone: false,
    noteResult: 'tooLong',
  });
});

test('a retry after a failed write saves the note once', async () => {
  const app = await startTestApp();
  await app.setControl('storage', { failure: 'writes' });
  await typeNote(app, 'Warm bread');
  expect(await markFirstDayDone(app)).toEqual({
    isDone: false,
    noteResult: 'failed',
  });

  await app.setControl('storage', { failure: 'none' });
  await markFirstDayDone(app);
  expect(getNotes(app)).toMatchObject([{ body: 'Warm bread' }]);
});
