import fc from 'fast-check';
import { createSampleEntry } from '../../dev/sampleData/journal';
import { deleteEntry, saveEntry } from '../../src/journal/entries';
import { journalDrafts } from '../../src/journal/tables';
import { selectUnreadableValues } from '../../src/storage/selectors';
import { saveRows } from '../../src/storage/write';
import { MINUTE_MS } from '../../src/time/units';
import {
  createExportText,
  importText,
  loadUserData,
  startWithFiles,
} from '../support/backup';
import { createMemoryStorage } from '../../dev/node/memoryStorage';

const ENTRY_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
const FIRST_EDIT_AT = Date.parse('2027-02-01T00:00:00Z');

/** Each `run` resolves to true if the app confirmed it; `getExpected` is its model. */
const OPERATIONS = {
  save: {
    async run(app, [entry]) {
      // Saving advances `updatedAt` by one millisecond.
      const draft = {
        ...entry,
        updatedAt: new Date(Date.parse(entry.updatedAt) - 1).toISOString(),
      };
      await app.dispatch(saveRows(journalDrafts, [draft]));
      return (await app.dispatch(saveEntry(draft))) === 'saved';
    },
    getExpected: (_, entry) => entry,
  },
  delete: {
    run: (app, [entry]) => app.dispatch(deleteEntry(entry.id)),
    getExpected: () => undefined,
  },
  import: {
    run: async (app, entries) =>
      (await importText(app, createExportText({ journalEntries: entries }))) ===
      undefined,
    getExpected: (stored, entry) =>
      stored && stored.updatedAt >= entry.updatedAt ? stored : entry,
  },
};

const entryArbitrary = fc
  .record({ id: fc.constantFrom(...ENTRY_IDS), minute: fc.nat(10_000) })
  .map(({ id, minute }) =>
    createSampleEntry({
      id,
      title: `Title ${minute}`,
      body: `Şükür ${id} ${minute}`,
      updatedAt: new Date(FIRST_EDIT_AT + minute * MINUTE_MS).toISOString(),
    }),
  );

/** A save of an id that is already stored is an edit. */
const STEPS = fc.sample(
  fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        type: fc.constant('save'),
        entries: fc.tuple(entryArbitrary),
      }),
    },
    fc.record({
      type: fc.constant('delete'),
      entries: fc.tuple(entryArbitrary),
    }),
    fc.record({
      type: fc.constant('import'),
      entries: fc.uniqueArray(entryArbitrary, {
        selector: ({ id }) => id,
        minLength: 2,
        maxLength: 5,
      }),
    }),
  ),
  50,
);

/** Injects `fault` at the write with `faultIndex`, counting only while `state.isArmed`. */
function createFaultyStorage(fault, faultIndex) {
  const storage = createMemoryStorage();
  const state = { isArmed: false, isKilled: false, writeCount: 0 };

  function wrapWrite(write) {
    return async argument => {
      if (!state.isArmed) {
        return write(argument);
      }
      if (state.isKilled) {
        throw new Error('Write after process termination');
      }
      const writeIndex = state.writeCount++;
      if (writeIndex !== faultIndex || fault.commits) {
        await write(argument);
      }
      if (writeIndex === faultIndex) {
        state.isKilled = fault.kills;
        throw new Error(`Injected fault at write ${faultIndex}`);
      }
    };
  }

  function openDatabase(name) {
    const database = storage.openDatabase(name);
    return {
      ...database,
      setMany: wrapWrite(database.setMany),
      removeMany: wrapWrite(database.removeMany),
    };
  }

  return { state, openDatabase };
}

/** Returns the versions that each id may have. An unconfirmed step may or may not have applied. */
async function runSteps(app, storageState) {
  const allowedVersions = Object.fromEntries(
    ENTRY_IDS.map(id => [id, [undefined]]),
  );
  for (const { type, entries } of STEPS) {
    const isConfirmed = await OPERATIONS[type].run(app, entries);
    for (const entry of entries) {
      const previous = allowedVersions[entry.id];
      const next = previous.map(stored =>
        OPERATIONS[type].getExpected(stored, entry),
      );
      allowedVersions[entry.id] = isConfirmed ? next : [...previous, ...next];
    }
    if (storageState.isKilled) {
      break;
    }
  }
  return allowedVersions;
}

/** Runs all steps, restarts and checks the entries. Returns the number of attempted writes. */
async function verifyRunWithFault(fault, faultIndex) {
  const storage = createFaultyStorage(fault, faultIndex);
  const app = await startWithFiles({ city: null }, storage);
  storage.state.isArmed = true;
  const allowedVersions = await runSteps(app, storage.state);
  storage.state.isArmed = false;

  const restarted = await app.restart();
  const { journalEntries } = await loadUserData(restarted);
  restarted.runtime.stop();

  for (const id of ENTRY_IDS) {
    expect(allowedVersions[id]).toContainEqual(journalEntries[id]);
  }
  expect(restarted.select(selectUnreadableValues)).toEqual([]);
  return storage.state.writeCount;
}

test.each([
  { name: 'an error', commits: false, kills: false },
  { name: 'a kill before the commit', commits: false, kills: true },
  { name: 'a kill after the commit', commits: true, kills: true },
])(
  'every confirmed change survives $name at each write in turn',
  async fault => {
    const writeCount = await verifyRunWithFault(fault, Infinity);
    expect(writeCount).toBeGreaterThan(100);

    for (let faultIndex = 0; faultIndex < writeCount; faultIndex += 1) {
      await verifyRunWithFault(fault, faultIndex);
    }
  },
);
