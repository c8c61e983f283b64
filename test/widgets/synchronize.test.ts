import { SAMPLE_CITIES } from '../../dev/sampleData/cities';
import { selectDailyMessage } from '../../src/library/dailyMessage';
import { placesDocument } from '../../src/places/tables';
import { stepAdjustment } from '../../src/prayer/thunks';
import { createRuntime } from '../../src/runtime';
import { settingsDocument } from '../../src/settings/settingsDocument';
import { clearTable, updateDocument } from '../../src/storage/write';
import { ALL_TABLES } from '../../src/store/tables';
import { getWriteCount, readWidgets } from '../support/readWidgets';
import { startTestApp } from '../support/testApp';

const NOT_SET_UP = { fallbackMessage: 'Open Ferah to choose your city.' };

async function dispatchAll(app, ...thunks) {
  await Promise.all(thunks.map(thunk => app.dispatch(thunk)));
  await app.runtime.waitUntilIdle();
}

test('a later launch on the same day writes nothing', async () => {
  const app = await startTestApp();
  await app.setNow('2027-01-15T21:00:00+03:00');
  expect(getWriteCount(await app.restart())).toBe(1);
});

test('a resume with nothing changed writes nothing', async () => {
  const app = await startTestApp();
  await app.resume();
  expect(getWriteCount(app)).toBe(1);
});

test('a launch does no widget work before the first screen', async () => {
  const { services } = (await startTestApp()).runtime;
  const widgets = {
    readSnapshot: jest.fn(),
  };
  const device = {
    ...services.device,
    waitForFirstScreen: () => new Promise(() => {}),
  };
  const runtime = createRuntime({ ...services, device, widgets });
  expect(await runtime.start()).toBe(true);
  await new Promise(resolve => setTimeout(resolve));
  runtime.stop();
  expect(widgets.readSnapshot).not.toHaveBeenCalled();
});

test('a background run extends the snapshot', async () => {
  const app = await startTestApp();
  app.runtime.stop();
  await app.setNow('2027-02-10T03:00:00+03:00');
  const runtime = createRuntime(app.runtime.services);
  await runtime.refreshInBackground();
  runtime.stop();
  expect(readWidgets(app, '2027-03-10T12:00:00+03:00').prayer.next.name).toBe(
    'Dhuhr',
  );
});

test('C25: before onboarding, widgets ask to open the app', async () => {
  expect(readWidgets(await startTestApp({ city: null }))).toEqual(NOT_SET_UP);
});

test.each([null, 'istanbul'])(
  'C25: a change of city from %s redraws at once',
  async city => {
    const app = await startTestApp({ city });
    await dispatchAll(
      app,
      updateDocument(placesDocument, { city: SAMPLE_CITIES.berlin }),
    );
    expect(readWidgets(app)).toMatchObject({
      prayer: { city: 'Berlin' },
      fasting: { city: 'Berlin' },
    });
  },
);

test('acceptance check 10: after a switch to German, widget text is German', async () => {
  const app = await startTestApp({ now: '2027-01-15T07:00:00+03:00' });
  await dispatchAll(app, updateDocument(settingsDocument, { language: 'de' }));
  expect(readWidgets(app)).toMatchObject({
    fallbackMessage: 'Öffne Ferah, um das Widget zu aktualisieren.',
    verse: {
      title: 'Vers des Tages',
      text: app.select(selectDailyMessage).translations.de,
    },
    prayer: { next: { name: 'Sonnenaufgang' } },
    fasting: {
      next: { time: 'um 18:06' },
      date: expect.stringMatching(/^Freitag/),
    },
  });
});

test('overlapping changes all reach the snapshot', async () => {
  const app = await startTestApp();
  await dispatchAll(
    app,
    stepAdjustment('maghrib', 1),
    updateDocument(settingsDocument, { language: 'tr' }),
  );
  expect(readWidgets(app).fasting.summary).toBe('İmsak 06:50\nİftar 18:07');
});

test("times follow the device's 12-hour clock", async () => {
  const app = await startTestApp();
  await app.setControl('device', { uses24HourClock: false });
  expect(readWidgets(app).fasting.next.time).toBe('at 6:06\u00A0PM');
});

test('Delete all data leaves the widgets not set up', async () => {
  const app = await startTestApp();
  await dispatchAll(app, ...ALL_TABLES.map(table => clearTable(table)));
  expect(readWidgets(app)).toEqual(NOT_SET_UP);
});

test('a malformed snapshot is replaced', async () => {
  const app = await startTestApp({
    controls: { widgets: { snapshotJson: '{"writtenAt' } },
  });
  expect(readWidgets(app).prayer.city).toBe('Istanbul');
});

test('a failed write is retried on resume', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await startTestApp({
    controls: { widgets: { failsWrites: true } },
  });
  warn.mockRestore();
  await app.setControl('widgets', { failsWrites: false });
  expect(getWriteCount(app)).toBe(0);
  await app.resume();
  expect(getWriteCount(app)).toBe(1);
});
