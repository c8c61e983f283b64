import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportData } from '../../src/backup/exportData';
import { isExportedTable } from '../../src/backup/format';
import { applyImport, prepareImport } from '../../src/backup/importData';
import { loadTable } from '../../src/storage/load';
import { selectRows } from '../../src/storage/selectors';
import { ALL_TABLES } from '../../src/store/tables';
import { createMemoryStorage } from '../../dev/node/memoryStorage';
import { startTestApp } from './testApp';

function readFixture(fileName) {
  return readFileSync(
    join(__dirname, '../fixtures/format-1', fileName),
    'utf8',
  );
}

/** Raw values by database name and key. */
export const STORED_DATA_FIXTURE = JSON.parse(readFixture('stored-data.json'));
export const EXPORT_FIXTURE = readFixture('export.json');
export const EXPORTED_TABLES = ALL_TABLES.filter(isExportedTable);

function createFakeFileService() {
  return {
    shareTextFile: jest.fn(async () => true),
    pickTextFile: jest.fn(),
    deleteTemporaryFiles: jest.fn(async () => {}),
  };
}

export function startWithFiles(scenario = {}, storage = createMemoryStorage()) {
  return startTestApp(scenario, { storage, files: createFakeFileService() });
}

export async function startWithStoredData(storedData = STORED_DATA_FIXTURE) {
  const storage = createMemoryStorage();
  for (const [databaseName, values] of Object.entries(storedData)) {
    await storage.openDatabase(databaseName).setMany(values);
  }
  return startWithFiles({ city: null }, storage);
}

/** Returns the stored-data fixture with `rawValue` under `key`. */
export function replaceFixtureValue(databaseName, key, rawValue) {
  return {
    ...STORED_DATA_FIXTURE,
    [databaseName]: { ...STORED_DATA_FIXTURE[databaseName], [key]: rawValue },
  };
}

export function getFileService(app) {
  return app.runtime.services.files;
}

/** Returns the raw values of all databases, by key. */
export function getRawValues(app) {
  return Object.fromEntries(
    Object.values(app.storage.databases).flatMap(values => [...values]),
  );
}

/** Loads every exported table and returns its rows, by table name and id. */
export async function loadUserData(app) {
  const userData = {};
  for (const table of EXPORTED_TABLES) {
    await app.dispatch(loadTable(table));
    userData[table.name] = app.select(selectRows, table);
  }
  return userData;
}

export async function exportText(app, options = {}) {
  await app.dispatch(exportData(ALL_TABLES, options));
  return getFileService(app).shareTextFile.mock.lastCall[0].chunks.join('');
}

export function createExportText(tables, fields = {}) {
  return JSON.stringify({
    app: 'ferah',
    format: 1,
    exportedAt: '2027-01-15T07:00:00.000Z',
    tables,
    ...fields,
  });
}

export function prepareImportOfText(app, text, onProgress) {
  getFileService(app).pickTextFile.mockResolvedValueOnce({
    status: 'read',
    text,
  });
  return app.dispatch(prepareImport(ALL_TABLES, onProgress));
}

/** Imports `text` with its settings. Resolves to the failure, if any. */
export async function importText(app, text) {
  const plan = await prepareImportOfText(app, text);
  const failure =
    'failure' in plan ? plan : await app.dispatch(applyImport(plan));
  await app.runtime.waitUntilIdle();
  return failure;
}
