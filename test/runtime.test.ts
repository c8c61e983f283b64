import { selectCity } from '../src/places/selectors';
import { selectDeviceDate } from '../src/state/deviceSlice';
import { selectLaunchStatus } from '../src/state/launchSlice';
import { startTestApp } from './support/testApp';

test('a failed read stops the launch, and a retry succeeds', async () => {
  const firstRun = await startTestApp();
  await firstRun.setControl('storage', { failure: 'reads' });
  const app = await firstRun.restart();
  expect(app.select(selectLaunchStatus)).toBe('readFailed');

  await app.setControl('storage', { failure: 'none' });

  expect(await app.runtime.start()).toBe(true);
  expect(app.select(selectCity).timeZone).toBe('Europe/Istanbul');
});

test('data from a newer format stops the launch and is left untouched', async () => {
  const firstRun = await startTestApp();
  const { core } = firstRun.storage.databases;
  core.set('settings/current', '{"format":2,"data":{}}');
  const expectedValues = [...core];

  const app = await firstRun.restart();
  await app.runtime.refreshInBackground();

  expect(app.select(selectLaunchStatus)).toBe('newerFormat');
  expect([...core]).toEqual(expectedValues);
});

test("the device date turns at the device's midnight", async () => {
  const app = await startTestApp({ now: '2027-01-15T23:59:59+03:00' });
  expect(app.select(selectDeviceDate)).toBe('2027-01-15');

  await app.setNow('2027-01-16T00:00:00+03:00');

  expect(app.select(selectDeviceDate)).toBe('2027-01-16');
});
