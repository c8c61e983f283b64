import { createSampleLogDay } from '../../dev/sampleData/prayerLog';
import { prayerLogTable } from '../../src/prayerLog/tables';
import {
  createMonthRowsSelector,
  loadMonthRows,
} from '../../src/storage/monthRows';
import { startTestApp } from '../support/testApp';

const prayerLog = ['2026-11-30', '2026-12-31', '2027-01-01'].map(date =>
  createSampleLogDay(date, ['fajr']),
);
const selectMonthRows = createMonthRowsSelector(prayerLogTable);

async function startWithJanuaryLoaded() {
  const app = await (await startTestApp({ rows: { prayerLog } })).restart();
  await app.dispatch(loadMonthRows(prayerLogTable, '2027-01'));
  return app;
}

test('loading a month also loads the month before it', async () => {
  const app = await startWithJanuaryLoaded();
  expect(app.select(selectMonthRows, '2026-12')).toEqual({
    '2026-12-31': prayerLog[1],
  });
});

test("a month's rows keep their reference when another month loads", async () => {
  const app = await startWithJanuaryLoaded();
  const januaryRows = app.select(selectMonthRows, '2027-01');
  await app.dispatch(loadMonthRows(prayerLogTable, '2026-12'));
  expect(app.select(selectMonthRows, '2027-01')).toBe(januaryRows);
});

test('loading a loaded month leaves the state unchanged', async () => {
  const app = await startWithJanuaryLoaded();
  const { storage } = app.runtime.store.getState();
  await app.dispatch(loadMonthRows(prayerLogTable, '2027-01'));
  expect(app.runtime.store.getState().storage).toBe(storage);
});
