import { selectLaunchStatus } from '../../src/state/launchSlice';
import { selectRow } from '../../src/storage/selectors';
import { loadTable } from '../../src/storage/load';
import { deleteRow, saveRows } from '../../src/storage/write';
import { ALL_TABLES } from '../../src/store/tables';
import {
  EXPORT_FIXTURE,
  getRawValues,
  importText,
  loadUserData,
  replaceFixtureValue,
  startWithStoredData,
  STORED_DATA_FIXTURE,
} from '../support/backup';

const NEWER_FORMAT_VALUE = '{"format":2,"payload":"unknown"}';

const STORED_VALUES = Object.entries(STORED_DATA_FIXTURE).flatMap(
  ([databaseName, values]) =>
    Object.entries(values).map(([key, rawValue]) => ({
      databaseName,
      key,
      rawValue,
    })),
);

describe.each(STORED_VALUES)(
  'C29: a truncated value under $key',
  ({ databaseName, key, rawValue }) => {
    const table = ALL_TABLES.find(({ name }) => key.startsWith(`${name}/`));
    const row = JSON.parse(rawValue).data;
    const id = table.getId(row);
    const truncatedValue = rawValue.slice(0, -5);
    const storedData = replaceFixtureValue(databaseName, key, truncatedValue);

    test('costs no other row', async () => {
      const expected = await loadUserData(await startWithStoredData());
      if (table.name in expected) {
        expected[table.name] = { ...expected[table.name], [id]: undefined };
      }

      const app = await startWithStoredData(storedData);

      expect(app.select(selectLaunchStatus)).toBe('ready');
      expect(await loadUserData(app)).toEqual(expected);
    });

    test('is not overwritten by an import, a delete or a save of its row', async () => {
      const app = await startWithStoredData(storedData);

      await importText(app, EXPORT_FIXTURE);
      await app.dispatch(deleteRow(table, id));
      await app.dispatch(saveRows(table, [row]));
      await app.dispatch(loadTable(table));

      expect(getRawValues(app)[key]).toBe(truncatedValue);
      expect(app.select(selectRow, table, id)).toEqual(row);
    });
  },
);

test('a newer format in a launch table stops the launch and changes nothing', async () => {
  const storedData = replaceFixtureValue(
    'core',
    'settings/current',
    NEWER_FORMAT_VALUE,
  );

  const app = await startWithStoredData(storedData);
  await app.runtime.refreshInBackground();

  expect(app.select(selectLaunchStatus)).toBe('newerFormat');
  expect(getRawValues(app)).toEqual(
    Object.assign({}, ...Object.values(storedData)),
  );
});

test('an entry of a newer format is untouched by an import of its id', async () => {
  const key = 'journalEntries/exam';
  const app = await startWithStoredData(
    replaceFixtureValue('journalEntries', key, NEWER_FORMAT_VALUE),
  );

  await importText(app, EXPORT_FIXTURE);

  expect(getRawValues(app)[key]).toBe(NEWER_FORMAT_VALUE);
});
