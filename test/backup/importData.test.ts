import {
  createSampleEntries,
  createSampleEntry,
} from '../../dev/sampleData/journal';
import { applyImport } from '../../src/backup/importData';
import { countRows, omitSettings } from '../../src/backup/importPlan';
import { selectIsJournalLockEnabled } from '../../src/journal/lock';
import { journalEntries } from '../../src/journal/tables';
import { selectIsPremium } from '../../src/premium/selectors';
import { saveRows } from '../../src/storage/write';
import {
  createExportText,
  EXPORT_FIXTURE,
  getRawValues,
  importText,
  loadUserData,
  prepareImportOfText,
  startWithFiles,
  startWithStoredData,
  STORED_DATA_FIXTURE,
} from '../support/backup';

const OLDER = { body: 'older', updatedAt: '2027-01-14T10:00:00.000Z' };
const NEWER = { body: 'newer', updatedAt: '2027-01-14T11:00:00.000Z' };

function createEntryExport(...fieldSets) {
  return createExportText({ journalEntries: fieldSets.map(createSampleEntry) });
}

function startWithEntries(...fieldSets) {
  return startWithFiles({
    rows: { journalEntries: fieldSets.map(createSampleEntry) },
  });
}

async function loadBodies(app) {
  return Object.values((await loadUserData(app)).journalEntries).map(
    ({ body }) => body,
  );
}

test('the plan counts the rows to add, update and skip', async () => {
  const app = await startWithEntries(
    { id: 'a', ...OLDER },
    { id: 'b', ...NEWER },
    { id: 'c' },
  );
  const text = createEntryExport(
    { id: 'a', ...NEWER },
    { id: 'b', ...OLDER },
    { id: 'c' },
    { id: 'd' },
  );

  const plan = await prepareImportOfText(app, text);

  expect(countRows(plan, 'entries')).toEqual({
    added: 1,
    updated: 1,
    skipped: 2,
  });
});

test('planning writes nothing', async () => {
  const app = await startWithFiles();
  const expected = getRawValues(app);

  await prepareImportOfText(app, EXPORT_FIXTURE);

  expect(getRawValues(app)).toEqual(expected);
});

test.each([
  ['stored', NEWER, OLDER],
  ['imported', OLDER, NEWER],
])(
  'keeps the newer edit when it is the %s one',
  async (_, stored, imported) => {
    const app = await startWithEntries(stored);

    await importText(app, createEntryExport(imported));

    expect(await loadBodies(app)).toEqual(['newer']);
  },
);

test('keeps the newer of two rows with one id in the file', async () => {
  const app = await startWithFiles();

  await importText(app, createEntryExport(NEWER, OLDER));

  expect(await loadBodies(app)).toEqual(['newer']);
});

test('keeps an edit made between planning and applying', async () => {
  const app = await startWithFiles();
  const plan = await prepareImportOfText(app, createEntryExport(OLDER));
  await app.dispatch(saveRows(journalEntries, [createSampleEntry(NEWER)]));

  await app.dispatch(applyImport(plan));

  expect(await loadBodies(app)).toEqual(['newer']);
});

test('a second import of the same file has nothing to add or update', async () => {
  const app = await startWithFiles();
  await importText(app, EXPORT_FIXTURE);

  const plan = await prepareImportOfText(app, EXPORT_FIXTURE);

  expect(countRows(plan)).toMatchObject({ added: 0, updated: 0 });
});

test('keeps all entries beyond the free limit', async () => {
  const app = await startWithEntries(...createSampleEntries(30));

  await importText(
    app,
    createEntryExport(...createSampleEntries(40, { seed: 2 })),
  );

  expect(await loadBodies(app)).toHaveLength(70);
});

test('omitSettings imports everything but the settings', async () => {
  const importedData = await loadUserData(await startWithStoredData());
  const app = await startWithFiles({ city: 'berlin' });
  const { settings, places, prayerSettings, calendarSettings, alertSettings } =
    await loadUserData(app);

  await app.dispatch(
    applyImport(omitSettings(await prepareImportOfText(app, EXPORT_FIXTURE))),
  );

  expect(await loadUserData(app)).toEqual({
    ...importedData,
    settings,
    places,
    prayerSettings,
    calendarSettings,
    alertSettings,
  });
});

test('an entitlement in the file does not grant Premium', async () => {
  const app = await startWithFiles();
  const { data } = JSON.parse(STORED_DATA_FIXTURE.core['entitlement/current']);

  const failure = await importText(
    app,
    createExportText({ entitlement: [{ ...data, status: 'active' }] }),
  );

  expect(failure).toBeUndefined();
  expect(app.select(selectIsPremium)).toBe(false);
});

test('a disabled lock in the file does not turn the lock off', async () => {
  const app = await startWithStoredData();

  const failure = await importText(
    app,
    createExportText({ journalLock: [{ isEnabled: false }] }),
  );

  expect(failure).toBeUndefined();
  expect(app.select(selectIsJournalLockEnabled)).toBe(true);
});

test('writes nothing if authentication is denied', async () => {
  const app = await startWithStoredData();
  await app.setControl('authenticator', { result: 'denied' });
  const expected = getRawValues(app);

  expect(await importText(app, createEntryExport(NEWER))).toEqual({
    failure: 'locked',
  });
  expect(getRawValues(app)).toEqual(expected);
});

test.each([
  ['only settings', false, {}],
  ['an entry', true, { rows: { journalEntries: [createSampleEntry()] } }],
])('with %s stored, hasStoredUserData is %s', async (_, expected, scenario) => {
  const app = await startWithFiles(scenario);
  const plan = await prepareImportOfText(app, createExportText({}));
  expect(plan.hasStoredUserData).toBe(expected);
});
