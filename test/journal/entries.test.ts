import {
  createSampleEntries,
  createSampleEntry,
} from '../../dev/sampleData/journal';
import { deleteEntry, loadJournal, saveEntry } from '../../src/journal/entries';
import {
  selectDrafts,
  selectEntries,
  selectIsJournalLoaded,
  selectUnreadableEntryCount,
} from '../../src/journal/selectors';
import {
  restartWithJournal,
  startWithJournal,
  typeDraft,
} from '../support/journal';
import { createMemoryStorage } from '../../dev/node/memoryStorage';
import { startTestApp } from '../support/testApp';

const PREMIUM = { billing: { status: 'active' } };

function startWithEntries(count, controls = {}) {
  return startWithJournal({
    rows: { journalEntries: createSampleEntries(count) },
    controls,
  });
}

async function writeEntry(app, body, target = {}) {
  return app.dispatch(saveEntry(await typeDraft(app, body, target)));
}

describe('saving', () => {
  test('launch does not load the journal', async () => {
    const app = await startTestApp();
    expect(app.select(selectIsJournalLoaded)).toBe(false);
    expect(app.storage.databases.journalEntries).toBeUndefined();
  });

  test.each(['', ' \n\t', '\u00A0\u200B', 'x'.repeat(5001)])(
    'a blank or too long body is refused (%#)',
    async body => {
      const app = await startWithJournal();
      expect(await writeEntry(app, body)).toBe('invalid');
    },
  );

  test.each([
    ['emoji', '🌙'.repeat(5000)],
    ['decomposed letters', 'u\u0308'.repeat(5000)],
    ['CRLF line ends', 'a\r\n'.repeat(2500)],
  ])('5,000 characters fit with %s', async (_, body) => {
    const app = await startWithJournal();
    await writeEntry(app, body);
    expect((await restartWithJournal(app)).select(selectEntries)).toHaveLength(
      1,
    );
  });

  test.each([10, 10_000])(
    'a save among %i entries writes that entry alone',
    async count => {
      const memoryStorage = createMemoryStorage();
      let writtenKeys = [];
      const storage = {
        openDatabase(name) {
          const database = memoryStorage.openDatabase(name);
          return {
            ...database,
            setMany(values) {
              writtenKeys.push(...Object.keys(values));
              return database.setMany(values);
            },
          };
        },
      };
      const app = await startWithJournal(
        {
          rows: { journalEntries: createSampleEntries(count) },
          controls: PREMIUM,
        },
        { storage },
      );
      const draft = await typeDraft(app, 'New', { textId: 'quran-2-153' });
      writtenKeys = [];
      await app.dispatch(saveEntry(draft));
      expect(writtenKeys).toEqual([`journalEntries/${draft.id}`]);
    },
  );

  test('an entry keeps its date when it is edited in another zone', async () => {
    const app = await startWithJournal({ now: '2027-02-01T00:30:00+03:00' });
    await writeEntry(app, 'Written in Istanbul');
    await app.setControl('device', { timeZone: 'America/Los_Angeles' });
    const [{ id }] = app.select(selectEntries);
    await writeEntry(app, 'Edited abroad', { entryId: id });
    expect(app.select(selectEntries)).toMatchObject([
      { date: '2027-02-01', body: 'Edited abroad' },
    ]);
  });

  test('a deleted entry does not return through its draft', async () => {
    const app = await startWithJournal({
      rows: { journalEntries: [createSampleEntry({ id: 'a' })] },
    });
    await typeDraft(app, 'Changed', { entryId: 'a' });
    await app.dispatch(deleteEntry('a'));
    const restartedApp = await restartWithJournal(app);
    expect(restartedApp.select(selectEntries)).toEqual([]);
    expect(restartedApp.select(selectDrafts)).toEqual([]);
  });

  test('C27: 1,500 entries of 5,000 characters read back after a restart, one key each', async () => {
    const entries = createSampleEntries(1500).map(entry => ({
      ...entry,
      body: entry.id.padEnd(5000, 'ş'),
    }));
    const app = await restartWithJournal(
      await startTestApp({ rows: { journalEntries: entries } }),
    );
    expect(app.select(selectEntries)).toEqual(entries);
    expect(app.storage.databases.journalEntries.size).toBe(1500);
  });
});

describe('the free limit', () => {
  test('the 30th entry is saved', async () => {
    expect(await writeEntry(await startWithEntries(29), 'Text')).toBe('saved');
  });

  test('the 31st entry is refused and stays a draft', async () => {
    const app = await startWithEntries(30);
    expect(await writeEntry(app, 'Text')).toBe('limitReached');
    expect(app.select(selectDrafts)).toMatchObject([{ body: 'Text' }]);
  });

  test('it holds before the journal has been opened', async () => {
    const app = await (await startWithEntries(30)).restart();
    expect(await writeEntry(app, 'Text')).toBe('limitReached');
  });

  test('two concurrent saves cannot both take the last entry', async () => {
    const app = await startWithEntries(29);
    const drafts = [
      await typeDraft(app, 'One'),
      await typeDraft(app, 'Two', { textId: 'quran-2-153' }),
    ];
    const results = await Promise.all(
      drafts.map(draft => app.dispatch(saveEntry(draft))),
    );
    expect(results).toEqual(['saved', 'limitReached']);
  });

  test('entries above it stay editable', async () => {
    const app = await startWithEntries(40);
    expect(await writeEntry(app, 'Text', { entryId: 'sample-1-39' })).toBe(
      'saved',
    );
  });

  test('a program note is saved at the limit', async () => {
    const app = await startWithEntries(30);
    expect(
      await writeEntry(app, 'Note', { programDayRef: 'gratitude:1' }),
    ).toBe('saved');
  });

  test('a program note does not count', async () => {
    const app = await startWithEntries(29);
    await writeEntry(app, 'Note', { programDayRef: 'gratitude:1' });
    expect(await writeEntry(app, 'Text')).toBe('saved');
  });

  test('Premium has none', async () => {
    expect(await writeEntry(await startWithEntries(30, PREMIUM), 'Text')).toBe(
      'saved',
    );
  });
});

describe('unreadable data', () => {
  const BROKEN_KEY = 'journalEntries/sample-1-7';
  const BROKEN_VALUE = '{"format":1,"data":{"bo';

  async function startWithBrokenEntry() {
    const app = await startWithEntries(30);
    app.storage.databases.journalEntries.set(BROKEN_KEY, BROKEN_VALUE);
    return restartWithJournal(app);
  }

  test('C29: one broken entry of 30 is reported, and the others show', async () => {
    const app = await startWithBrokenEntry();
    expect(app.select(selectEntries)).toHaveLength(29);
    expect(app.select(selectUnreadableEntryCount)).toBe(1);
  });

  test('C29: a later save leaves the broken value untouched', async () => {
    const app = await startWithBrokenEntry();
    expect(await writeEntry(app, 'Text')).toBe('saved');
    expect(app.storage.databases.journalEntries.get(BROKEN_KEY)).toBe(
      BROKEN_VALUE,
    );
  });

  test('C29: a failed read is not an empty journal, and can be retried', async () => {
    const app = await (await startWithEntries(30)).restart();
    await app.setControl('storage', { failure: 'reads' });
    await app.dispatch(loadJournal());
    expect(app.select(selectIsJournalLoaded)).toBe(false);
    await app.setControl('storage', { failure: 'none' });
    await app.dispatch(loadJournal());
    expect(app.select(selectEntries)).toHaveLength(30);
  });
});
