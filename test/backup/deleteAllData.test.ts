import { createSampleEntry } from '../../dev/sampleData/journal';
import { deleteAllData } from '../../src/backup/deleteAllData';
import { applyImport } from '../../src/backup/importData';
import { saveEntry } from '../../src/journal/entries';
import { selectIsJournalLocked } from '../../src/journal/lock';
import { selectIsOnboarded } from '../../src/places/selectors';
import { ALL_TABLES } from '../../src/store/tables';
import {
  EXPORT_FIXTURE,
  exportText,
  getFileService,
  getRawValues,
  importText,
  loadUserData,
  prepareImportOfText,
  startWithFiles,
  startWithStoredData,
  STORED_DATA_FIXTURE,
} from '../support/backup';

async function deleteAndWaitUntilIdle(app) {
  const result = await app.dispatch(deleteAllData(ALL_TABLES));
  await app.runtime.waitUntilIdle();
  return result;
}

test('leaves no stored value and returns to onboarding', async () => {
  const app = await startWithStoredData();

  expect(await deleteAndWaitUntilIdle(app)).toBe('deleted');
  expect(getRawValues(app)).toEqual({});
  expect(app.select(selectIsOnboarded)).toBe(false);
});

test('leaves no loaded row in the state', async () => {
  const app = await startWithStoredData();
  await loadUserData(app);

  await deleteAndWaitUntilIdle(app);

  expect(Object.values(await loadUserData(app)).flatMap(Object.keys)).toEqual(
    [],
  );
});

test('cancels the pending alerts', async () => {
  const app = await startWithStoredData();
  const { notifier } = app.runtime.services;
  expect(await notifier.listPending()).not.toEqual([]);

  await deleteAndWaitUntilIdle(app);

  expect(await notifier.listPending()).toEqual([]);
});

test('a pending save leaves no stored value', async () => {
  const app = await startWithFiles();
  app.dispatch(saveEntry(createSampleEntry({ title: '' })));

  await deleteAndWaitUntilIdle(app);

  expect(getRawValues(app)).toEqual({});
});

test('a running import leaves no stored value', async () => {
  const app = await startWithFiles();
  app.dispatch(
    applyImport(await prepareImportOfText(app, EXPORT_FIXTURE), jest.fn()),
  );

  await deleteAndWaitUntilIdle(app);

  expect(getRawValues(app)).toEqual({});
});

test('deletes nothing if authentication is denied', async () => {
  const app = await startWithStoredData();
  await app.setControl('authenticator', { result: 'denied' });
  const expected = getRawValues(app);

  expect(await deleteAndWaitUntilIdle(app)).toBe('locked');
  expect(getRawValues(app)).toEqual(expected);
});

test('fails if the temporary files cannot be deleted', async () => {
  const app = await startWithStoredData();
  getFileService(app).deleteTemporaryFiles.mockRejectedValue(new Error('EIO'));

  expect(await deleteAndWaitUntilIdle(app)).toBe('failed');
});

test.each(Object.keys(STORED_DATA_FIXTURE))(
  'a failure to clear the %s database keeps the lock',
  async databaseName => {
    const app = await startWithStoredData();
    app.storage.databases[databaseName].clear = () => {
      throw new Error('SQLITE_IOERR');
    };

    expect(await deleteAndWaitUntilIdle(app)).toBe('failed');
    expect((await app.restart()).select(selectIsJournalLocked)).toBe(true);
  },
);

test('export, delete and import give back the same data', async () => {
  const app = await startWithStoredData();
  const expected = await loadUserData(app);
  const text = await exportText(app);
  await deleteAndWaitUntilIdle(app);

  await importText(app, text);

  expect(await loadUserData(await app.restart())).toEqual(expected);
});
