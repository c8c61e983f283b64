import { createSampleEntry } from '../../dev/sampleData/journal';
import { editDraft, openDraft } from '../../src/journal/drafts';
import { saveEntry } from '../../src/journal/entries';
import { selectDrafts, selectEntries } from '../../src/journal/selectors';
import { journalDrafts } from '../../src/journal/tables';
import { retainedTexts } from '../../src/library/tables';
import { selectRows } from '../../src/storage/selectors';
import { clearTable, saveRows } from '../../src/storage/write';
import {
  restartWithJournal,
  startWithJournal,
  typeDraft,
} from '../support/journal';

const ONE_ENTRY = {
  rows: { journalEntries: [createSampleEntry({ id: 'a', body: 'Saved' })] },
};
const MESSAGE = { textId: 'quran-2-153', moodId: 'patience' };

test.each([
  ['a new entry', {}],
  ['an edit', { entryId: 'a' }],
  ['"Add to journal"', MESSAGE],
])(
  'C28: the draft of %s returns after the app is killed',
  async (_, target) => {
    const app = await startWithJournal(ONE_ENTRY);
    await typeDraft(app, 'Typed ', target);
    const restartedApp = await restartWithJournal(app);
    expect(restartedApp.dispatch(openDraft(target)).body).toBe('Typed ');
  },
);

test('C28: with a full disk the save fails and the text stays', async () => {
  const app = await startWithJournal();
  await app.setControl('storage', { failure: 'writes' });
  const draft = await typeDraft(app, 'Typed');
  expect(await app.dispatch(saveEntry(draft))).toBe('failed');
  expect(app.dispatch(openDraft({})).body).toBe('Typed');
});

test('clearing the table also drops a draft that could not be stored', async () => {
  const app = await startWithJournal();
  await app.setControl('storage', { failure: 'writes' });
  await typeDraft(app, 'Typed');
  await app.setControl('storage', { failure: 'none' });
  await app.dispatch(clearTable(journalDrafts));
  expect(app.select(selectDrafts)).toEqual([]);
});

test('"Add to journal" leaves an existing draft as it is', async () => {
  const app = await startWithJournal();
  const existingDraft = await typeDraft(app, 'First');
  await typeDraft(app, 'Second', MESSAGE);
  expect(app.select(selectDrafts)).toHaveLength(2);
  expect(app.dispatch(openDraft({}))).toEqual(existingDraft);
});

test('the linked text is retained with the first character', async () => {
  const app = await startWithJournal();
  await typeDraft(app, 'T', MESSAGE);
  expect(app.select(selectRows, retainedTexts)).toHaveProperty(MESSAGE.textId);
});

test('a new entry does not reopen the draft of a program note', async () => {
  const app = await startWithJournal();
  await typeDraft(app, 'Note', { programDayRef: 'gratitude:1' });
  expect(app.dispatch(openDraft({})).body).toBe('');
});

test('a draft that outlives its save is not offered again', async () => {
  const app = await startWithJournal();
  const earlierDraft = await typeDraft(app, 'Half');
  await app.dispatch(saveEntry(await typeDraft(app, 'Half and whole')));
  await app.dispatch(saveRows(journalDrafts, [earlierDraft]));
  expect((await restartWithJournal(app)).select(selectDrafts)).toEqual([]);
});

test('a double tap on Save makes one entry', async () => {
  const app = await startWithJournal();
  const draft = await typeDraft(app, 'Typed');
  await Promise.all([
    app.dispatch(saveEntry(draft)),
    app.dispatch(saveEntry(draft)),
  ]);
  expect(app.select(selectEntries)).toHaveLength(1);
});

test('an edit is kept although the clock was set back', async () => {
  const app = await startWithJournal({
    ...ONE_ENTRY,
    now: '2020-01-01T00:00:00Z',
  });
  await typeDraft(app, 'Changed', { entryId: 'a' });
  expect(app.select(selectDrafts)).toMatchObject([{ body: 'Changed' }]);
});

test('erasing all text removes the stored draft', async () => {
  const app = await startWithJournal();
  await typeDraft(app, 'Typed');
  await typeDraft(app, '');
  expect(app.storage.databases.journalDrafts.size).toBe(0);
});

test('a new entry is dated by its first character', async () => {
  const app = await startWithJournal({ now: '2027-01-15T23:00:00+03:00' });
  const draft = app.dispatch(openDraft({}));
  await app.setNow('2027-01-16T07:00:00+03:00');
  expect(app.dispatch(editDraft(draft, { body: 'G' })).date).toBe('2027-01-16');
});

test.each([
  ['active', 'background'],
  ['background', 'active'],
])(
  'a failed draft write is retried when the app goes from %s to %s',
  async (previousAppState, appState) => {
    const app = await startWithJournal();
    await app.setControl('storage', { failure: 'writes' });
    await typeDraft(app, 'Typed');
    await app.setControl('device', { appState: previousAppState });
    await app.setControl('storage', { failure: 'none' });
    await app.setControl('device', { appState });
    const restartedApp = await restartWithJournal(app);
    expect(restartedApp.select(selectDrafts)).toMatchObject([
      { body: 'Typed' },
    ]);
  },
);

test('a retry does not replace a newer pending write', async () => {
  const app = await startWithJournal();
  await app.setControl('storage', { failure: 'writes' });
  const draft = await typeDraft(app, 'Typed');
  await app.setControl('storage', { failure: 'none' });
  app.dispatch(editDraft(draft, { body: 'Typed more' }));
  await app.setControl('device', { appState: 'background' });
  expect(app.select(selectDrafts)).toMatchObject([{ body: 'Typed more' }]);
});

describe('a draft from an earlier date', () => {
  async function startWithOlderDraft(target) {
    const app = await startWithJournal({ now: '2027-02-03T12:00:00+03:00' });
    await typeDraft(app, 'Older', target);
    await app.setNow('2027-02-05T12:00:00+03:00');
    return app;
  }

  test.each([
    ['New', {}],
    ['"Add to journal"', MESSAGE],
  ])('stays listed while %s starts a draft dated today', async (_, target) => {
    const app = await startWithOlderDraft(target);
    await typeDraft(app, 'Newer', target);
    expect(app.select(selectDrafts)).toMatchObject([
      { body: 'Newer', date: '2027-02-05' },
      { body: 'Older', date: '2027-02-03' },
    ]);
  });

  test('is resumed by its program day', async () => {
    const target = { programDayRef: 'gratitude:1' };
    const app = await startWithOlderDraft(target);
    expect(app.dispatch(openDraft(target)).body).toBe('Older');
  });
});

test('a new prayer does not resume the draft of a thought', async () => {
  const app = await startWithJournal();
  await typeDraft(app, 'Typed');
  expect(app.dispatch(openDraft({ type: 'prayer' }))).toMatchObject({
    type: 'prayer',
    body: '',
  });
});
