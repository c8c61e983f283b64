import { enablePrayers } from '../../dev/sampleData/alerts';
import { SAMPLE_CITIES } from '../../dev/sampleData/cities';
import { selectHasSynchronizationFailed } from '../../src/alerts/alertsSlice';
import { TEST_ALERT_ID } from '../../src/alerts/plan';
import {
  scheduleTestAlert,
  updateAlertSettings,
  updatePrayerAlert,
} from '../../src/alerts/thunks';
import { setCity } from '../../src/places/thunks';
import { stepAdjustment } from '../../src/prayer/thunks';
import { settingsDocument } from '../../src/settings/settingsDocument';
import { clearTable, updateDocument } from '../../src/storage/write';
import { ALL_TABLES } from '../../src/store/tables';
import {
  dispatchAndWait,
  getDeliveredAlerts,
  getPendingAlerts,
  recordNotifierCalls,
  startAppWithAlerts,
} from '../support/recordingNotifier';

const ALL_ALERTS = { prayers: enablePrayers(), dailyMessageEnabled: true };
/** Dhuhr is at 13:18 in the default scenario. */
const DHUHR_ONLY = { prayers: enablePrayers(['dhuhr']) };
const ANDROID = { notifier: { platform: 'android' } };
const INEXACT_ANDROID = {
  notifier: { platform: 'android', allowsExactAlarms: false },
};

function toTimestamp(time) {
  return `2027-01-15T${time}+03:00`;
}

/** Advances the clock to 15:00 and compares all deliveries until then. */
async function expectDeliveryTimes(app, expectedTimes) {
  await app.setNow(toTimestamp('15:00'));
  expect(getDeliveredAlerts(app).map(alert => alert.deliveredAt)).toEqual(
    expectedTimes.map(time => Date.parse(toTimestamp(time))),
  );
}

async function clearAllTables(app) {
  for (const table of ALL_TABLES) {
    await app.dispatch(clearTable(table));
  }
  await app.runtime.waitUntilIdle();
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', platform => {
  const scenario = { notifier: { platform } };

  test.each(['10:00', '23:50'])(
    'a resume at %s schedules and cancels nothing',
    async time => {
      const app = await startAppWithAlerts(ALL_ALERTS, scenario);
      const calls = recordNotifierCalls(app);
      await app.setNow(toTimestamp(time));
      await app.resume();
      expect(calls.schedule).not.toHaveBeenCalled();
      expect(calls.cancel).not.toHaveBeenCalled();
    },
  );

  test('C21: an alert keeps its instant in another device zone', async () => {
    const app = await startAppWithAlerts(DHUHR_ONLY, scenario);
    await app.setControl('device', { timeZone: 'America/Los_Angeles' });
    await expectDeliveryTimes(app, ['13:18']);
  });

  test('C21: alerts return after the clock is set forward and back', async () => {
    const app = await startAppWithAlerts(ALL_ALERTS, scenario);
    const expected = getPendingAlerts(app);
    await app.setNow('2027-01-18T10:00+03:00');
    await app.setNow(toTimestamp('10:00'));
    expect(getPendingAlerts(app)).toEqual(expected);
  });
});

test('a cold start on iOS schedules nothing', async () => {
  const app = await startAppWithAlerts(ALL_ALERTS);
  const calls = recordNotifierCalls(app);
  await app.restart();
  expect(calls.schedule).not.toHaveBeenCalled();
});

test('a launch does not request permission', async () => {
  const app = await startAppWithAlerts(ALL_ALERTS, {
    notifier: { permission: 'undetermined' },
  });
  const calls = recordNotifierCalls(app);
  await app.restart();
  expect(calls.requestPermission).not.toHaveBeenCalled();
});

test('C21: a cold start restores the alarms that Android lost', async () => {
  const app = await startAppWithAlerts(DHUHR_ONLY, ANDROID);
  const undeliverableIds = getPendingAlerts(app).map(({ id }) => id);
  await app.setControl('notifier', { undeliverableIds });
  await expectDeliveryTimes(await app.restart(), ['13:18']);
});

test('C20: without exact alarms an alert is still delivered', async () => {
  const app = await startAppWithAlerts(DHUHR_ONLY, INEXACT_ANDROID);
  await expectDeliveryTimes(app, ['13:28']);
});

test('C20: alerts become exact once that is allowed', async () => {
  const app = await startAppWithAlerts(DHUHR_ONLY, INEXACT_ANDROID);
  await app.setControl('notifier', { allowsExactAlarms: true });
  await app.resume();
  await expectDeliveryTimes(app, ['13:18']);
});

test('a cold start keeps an inexact alert that is due', async () => {
  const app = await startAppWithAlerts(DHUHR_ONLY, INEXACT_ANDROID);
  await app.setNow(toTimestamp('13:20'));
  await expectDeliveryTimes(await app.restart(), ['13:28']);
});

test('disabling a prayer cancels its due alert', async () => {
  const app = await startAppWithAlerts(DHUHR_ONLY, INEXACT_ANDROID);
  await app.setNow(toTimestamp('13:20'));
  await dispatchAndWait(app, updatePrayerAlert('dhuhr', { enabled: false }));
  await expectDeliveryTimes(app, []);
});

test('an alert that is overdue by more than 3 hours is cancelled', async () => {
  const app = await startAppWithAlerts(DHUHR_ONLY, ANDROID);
  const [{ id }] = getPendingAlerts(app);
  await app.setControl('notifier', { undeliverableIds: [id] });
  const calls = recordNotifierCalls(app);
  await app.setNow(toTimestamp('16:30'));
  await app.resume();
  expect(calls.cancel).toHaveBeenCalledWith([id]);
});

test('a shorter lead time does not repeat a delivered alert', async () => {
  const app = await startAppWithAlerts({ ...DHUHR_ONLY, notifyLeadMin: 15 });
  await app.setNow(toTimestamp('13:10'));
  const restartedApp = await app.restart();
  await dispatchAndWait(
    restartedApp,
    updateAlertSettings({ notifyLeadMin: 0 }),
  );
  await expectDeliveryTimes(restartedApp, ['13:03']);
});

test('a longer lead time does not drop an imminent alert', async () => {
  const app = await startAppWithAlerts(DHUHR_ONLY);
  await app.setNow(toTimestamp('13:10'));
  await dispatchAndWait(app, updateAlertSettings({ notifyLeadMin: 15 }));
  await expectDeliveryTimes(app, ['13:18']);
});

test('an adjustment moves the alert', async () => {
  const app = await startAppWithAlerts(DHUHR_ONLY);
  await dispatchAndWait(app, stepAdjustment('dhuhr', 1));
  await expectDeliveryTimes(app, ['13:19']);
});

test('C22: changes during a run give the same alerts as a fresh install', async () => {
  const settings = { prayers: enablePrayers() };
  const app = await startAppWithAlerts(settings);
  const calls = recordNotifierCalls(app);
  calls.schedule.mockImplementationOnce(async alert => {
    await app.dispatch(updateDocument(settingsDocument, { language: 'de' }));
    await calls.schedule(alert);
  });
  await dispatchAndWait(app, setCity(SAMPLE_CITIES.berlin));

  const freshApp = await startAppWithAlerts(settings, {
    city: 'berlin',
    language: 'de',
  });
  await freshApp.setControl('device', { timeZone: 'Europe/Istanbul' });
  expect(getPendingAlerts(app)).toHaveLength(48);
  expect(getPendingAlerts(app)).toEqual(getPendingAlerts(freshApp));
});

describe('after one failed call', () => {
  let app;

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    app = await startAppWithAlerts({});
    recordNotifierCalls(app).schedule.mockRejectedValueOnce(new Error('busy'));
    await dispatchAndWait(app, updateAlertSettings(DHUHR_ONLY));
  });

  test('the other alerts are scheduled', () => {
    expect(getPendingAlerts(app)).toHaveLength(8);
  });

  test('the failure is reported', () => {
    expect(app.select(selectHasSynchronizationFailed)).toBe(true);
  });

  test('a resume retries it', async () => {
    await app.resume();
    await expectDeliveryTimes(app, ['13:18']);
  });
});

test('the test alert survives a resume', async () => {
  const app = await startAppWithAlerts({});
  await app.dispatch(scheduleTestAlert());
  await app.resume();
  expect(getPendingAlerts(app)).toMatchObject([{ id: TEST_ALERT_ID }]);
});

test('the test alert fits in a full plan', async () => {
  const app = await startAppWithAlerts(ALL_ALERTS, {
    ...ANDROID,
    now: toTimestamp('01:00'),
  });
  expect(getPendingAlerts(app)).toHaveLength(50);
  expect(await app.dispatch(scheduleTestAlert())).toBe(true);
  expect(app.select(selectHasSynchronizationFailed)).toBe(false);
});

test('deleting all data cancels every alert', async () => {
  const app = await startAppWithAlerts(ALL_ALERTS);
  await app.dispatch(scheduleTestAlert());
  await clearAllTables(app);
  expect(getPendingAlerts(app)).toEqual([]);
});

test('deleting all data leaves no stored alert key', async () => {
  const app = await startAppWithAlerts(ALL_ALERTS);
  await clearAllTables(app);
  const keys = await app.storage.openDatabase('core').getAllKeys();
  expect(keys.filter(key => /alert/i.test(key))).toEqual([]);
});
