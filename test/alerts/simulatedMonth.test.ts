import { enablePrayers } from '../../dev/sampleData/alerts';
import { SAMPLE_CITIES } from '../../dev/sampleData/cities';
import { RENEWAL_ALERT_ID } from '../../src/alerts/plan';
import { setCity } from '../../src/places/thunks';
import { calculatePrayerDay } from '../../src/prayer/calculatePrayerDay';
import { PRAYER_NAMES } from '../../src/prayer/types';
import { createRuntime } from '../../src/runtime';
import { listDates } from '../../src/time/isoDate';
import { getZonedInstant } from '../../src/time/timeZone';
import { MINUTE_MS } from '../../src/time/units';
import { createConfig } from '../prayer/support';
import {
  dispatchAndWait,
  getDeliveredAlerts,
  startAppWithAlerts,
} from '../support/recordingNotifier';

const SETTINGS = {
  prayers: enablePrayers(),
  notifyLeadMin: 10,
  dailyMessageEnabled: true,
  holyNightsEnabled: true,
  suhoorLeadMin: 45,
};
const LAYLAT_AL_QADR_EVE = '2027-03-05';
const LAST_DATE_OF_RAMADAN = '2027-03-08';

function formatDelivery(kind, instant) {
  return `${new Date(instant).toISOString()} ${kind}`;
}

function listExpectedDeliveries(date, city) {
  const config = createConfig(city, 'diyanet');
  const day = calculatePrayerDay(date, config);
  const eightOClock = getZonedInstant(date, 8 * 60, config.city.timeZone);
  const deliveries = [
    ...PRAYER_NAMES.map(name =>
      formatDelivery(name, day[name] - 10 * MINUTE_MS),
    ),
    formatDelivery('dailyMessage', eightOClock),
  ];
  if (date <= LAST_DATE_OF_RAMADAN) {
    deliveries.push(formatDelivery('suhoor', day.imsak - 45 * MINUTE_MS));
  }
  if (date === LAYLAT_AL_QADR_EVE) {
    deliveries.push(formatDelivery('holyNight', day.maghrib - 60 * MINUTE_MS));
  }
  return deliveries.sort();
}

function listActualDeliveries(app) {
  return getDeliveredAlerts(app)
    .map(({ id, deliveredAt }) => formatDelivery(id.split('-')[0], deliveredAt))
    .sort();
}

async function runBackgroundTasks(app, daysOfMarch) {
  for (const day of daysOfMarch) {
    await app.setNow(new Date(Date.UTC(2027, 2, day, 11)).toISOString());
    const runtime = createRuntime(app.runtime.services);
    await runtime.refreshInBackground();
    await runtime.waitUntilIdle();
    runtime.stop();
  }
}

async function travelToBerlin(app) {
  await app.setControl('device', { timeZone: 'Europe/Berlin' });
  const restartedApp = await app.restart();
  await dispatchAndWait(restartedApp, setCity(SAMPLE_CITIES.berlin));
  restartedApp.runtime.stop();
}

describe.each(['ios', 'android'])('March 2027 on %s', platform => {
  let app;

  beforeEach(async () => {
    app = await startAppWithAlerts(SETTINGS, {
      now: '2027-03-01T00:30+03:00',
      notifier: { platform },
    });
    app.runtime.stop();
  });

  test('with missed runs, travel and a clock change, each alert is delivered once and on time', async () => {
    await runBackgroundTasks(app, [2, 3, 8, 13]);
    await app.setNow('2027-03-15T23:00+01:00');
    await travelToBerlin(app);
    // Berlin's clocks change on 28 March.
    await runBackgroundTasks(app, [16, 21, 26, 31]);
    await app.setNow('2027-03-31T23:59+02:00');

    expect(listActualDeliveries(app)).toEqual(
      listDates('2027-03-01', 31).flatMap(date =>
        listExpectedDeliveries(
          date,
          date <= '2027-03-15' ? 'istanbul' : 'berlin',
        ),
      ),
    );
  });

  test('without any run, no alert is missing before the renewal alert', async () => {
    await app.setNow('2027-03-31T23:59+03:00');
    const expected = listDates('2027-03-01', 8)
      .flatMap(date => listExpectedDeliveries(date, 'istanbul'))
      .slice(0, platform === 'ios' ? 63 : 49);
    expect(listActualDeliveries(app)).toEqual([
      ...expected,
      expect.stringContaining(RENEWAL_ALERT_ID),
    ]);
  });
});
