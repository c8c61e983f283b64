import { selectLaunchStatus } from '../../src/state/launchSlice';
import { loadTable } from '../../src/storage/load';
import {
  selectRows,
  selectUnreadableValues,
} from '../../src/storage/selectors';
import { ALL_TABLES } from '../../src/store/tables';
import {
  EXPORT_FIXTURE,
  EXPORTED_TABLES,
  importText,
  loadUserData,
  startWithFiles,
  startWithStoredData,
  STORED_DATA_FIXTURE,
} from '../support/backup';

test.each(ALL_TABLES)(
  'the stored-data fixture has readable rows of $name',
  async table => {
    const app = await startWithStoredData();
    const fixtureKeys = Object.values(STORED_DATA_FIXTURE)
      .flatMap(Object.keys)
      .filter(key => key.startsWith(`${table.name}/`));

    await app.dispatch(loadTable(table));

    expect(fixtureKeys).not.toEqual([]);
    expect(Object.keys(app.select(selectRows, table))).toHaveLength(
      fixtureKeys.length,
    );
    expect(app.select(selectUnreadableValues)).toEqual([]);
  },
);

test.each(EXPORTED_TABLES)('the export fixture has rows of $name', table => {
  expect(JSON.parse(EXPORT_FIXTURE).tables[table.name]?.length).toBeGreaterThan(
    0,
  );
});

test('importing the export fixture gives the data of the stored-data fixture', async () => {
  const expected = await loadUserData(await startWithStoredData());
  const app = await startWithFiles({ city: null });

  await importText(app, EXPORT_FIXTURE);

  expect(await loadUserData(await app.restart())).toEqual(expected);
});

test('data stored without the fasting, prayer log and dhikr tables opens whole', async () => {
  const absentTables = {
    fastingDays: {},
    owedFasts: {},
    prayerLog: {},
    dhikrCounts: {},
  };
  const absentNames = [...Object.keys(absentTables), 'eidGreeting'];
  const app = await startWithStoredData();
  const completeData = await loadUserData(app);
  for (const values of Object.values(app.storage.databases)) {
    [...values.keys()]
      .filter(key => absentNames.includes(key.split('/')[0]))
      .forEach(key => values.delete(key));
  }

  const restarted = await app.restart();

  expect(restarted.select(selectLaunchStatus)).toBe('ready');
  expect(await loadUserData(restarted)).toEqual({
    ...completeData,
    ...absentTables,
  });
  expect(restarted.select(selectUnreadableValues)).toEqual([]);
});
