import { createSampleLogDay } from '../../dev/sampleData/prayerLog';
import { selectPrayerLogDays } from '../../src/prayerLog/selectors';
import { DAILY_PRAYERS, prayerLogTable } from '../../src/prayerLog/tables';
import { setDayExcused, setPrayerChecked } from '../../src/prayerLog/thunks';
import { startTestApp } from '../support/testApp';

const DATE = '2027-01-14';
const STORED_DAY = createSampleLogDay(DATE, ['fajr', 'asr']);

function startWithStoredDay() {
  return startTestApp({ rows: { prayerLog: [STORED_DAY] } });
}

function getDay(app) {
  return app.select(selectPrayerLogDays)[DATE];
}

test('launch loads no row of the log', async () => {
  const app = await startWithStoredDay();

  const restartedApp = await app.restart();

  expect(restartedApp.select(selectPrayerLogDays)).toEqual({});
});

test('concurrent checks of one day are all stored', async () => {
  const app = await startTestApp();

  await Promise.all(
    DAILY_PRAYERS.map(prayer =>
      app.dispatch(setPrayerChecked(DATE, prayer, true)),
    ),
  );

  expect(getDay(app).prayers).toEqual([
    'fajr',
    'dhuhr',
    'asr',
    'maghrib',
    'isha',
  ]);
});

test('a check keeps the stored checks of a day that is not loaded', async () => {
  const app = await startWithStoredDay();
  const restartedApp = await app.restart();

  await restartedApp.dispatch(setPrayerChecked(DATE, 'dhuhr', true));

  expect(getDay(restartedApp).prayers).toEqual(['fajr', 'dhuhr', 'asr']);
});

test('removing a check keeps the others', async () => {
  const app = await startWithStoredDay();

  await app.dispatch(setPrayerChecked(DATE, 'fajr', false));

  expect(getDay(app).prayers).toEqual(['asr']);
});

test('an excused day keeps its checks', async () => {
  const app = await startWithStoredDay();

  await app.dispatch(setDayExcused(DATE, true));

  expect(getDay(app)).toMatchObject({
    prayers: STORED_DAY.prayers,
    isExcused: true,
  });
});

test('an older export does not restore a removed check', async () => {
  const app = await startWithStoredDay();

  await app.dispatch(setPrayerChecked(DATE, 'fajr', false));

  expect(prayerLogTable.merge(getDay(app), STORED_DAY).prayers).toEqual([
    'asr',
  ]);
});
