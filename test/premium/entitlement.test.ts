import {
  selectAccessStatus,
  selectEntitlement,
  selectIsAdVisible,
  selectIsPremium,
} from '../../src/premium/selectors';
import { PREMIUM_TABLES } from '../../src/premium/tables';
import { selectLaunchStatus } from '../../src/state/launchSlice';
import { startTestApp } from '../support/testApp';

const THREE_DAYS_AGO = '2027-01-12T07:00:00.000Z';
const EIGHT_DAYS_AGO = '2027-01-07T07:00:00.000Z';

function startSubscriberApp(response, checkedAt = THREE_DAYS_AGO) {
  return startTestApp({
    controls: { billing: { status: 'active', response } },
    documents: { entitlement: { status: 'active', plan: 'yearly', checkedAt } },
  });
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());

describe.each(['hanging', 'failure', 'empty'])('C35: response %s', response => {
  test('keeps Premium and checkedAt after 3 days', async () => {
    const app = await startSubscriberApp(response);
    await jest.advanceTimersByTimeAsync(9000);
    expect(app.select(selectIsPremium)).toBe(true);
    expect(app.select(selectEntitlement).checkedAt).toBe(THREE_DAYS_AGO);
  });

  test('locks Premium after 8 days', async () => {
    const app = await startSubscriberApp(response, EIGHT_DAYS_AGO);
    await jest.advanceTimersByTimeAsync(9000);
    expect(app.select(selectIsPremium)).toBe(false);
  });
});

test('C35: launch does not wait for the store', async () => {
  const app = await startSubscriberApp('hanging');
  expect(app.select(selectLaunchStatus)).toBe('ready');
});

test('C35: expiry changes no table but the entitlement', async () => {
  const app = await startSubscriberApp('normal');
  const selectTables = state => state.storage.tables;
  const tablesBefore = app.select(selectTables);
  await app.setControl('billing', { status: 'expired' });
  expect(app.select(selectAccessStatus)).toBe('expired');
  expect(app.select(selectTables)).toEqual({
    ...tablesBefore,
    entitlement: expect.anything(),
  });
});

test('a slow answer at launch renews the trust', async () => {
  const app = await startSubscriberApp('slow', EIGHT_DAYS_AGO);
  await jest.advanceTimersByTimeAsync(3000);
  expect(app.select(selectIsPremium)).toBe(true);
});

test.each([
  ['2027-01-15T07:30:00Z', 0],
  ['2027-01-15T08:00:00Z', 1],
])(
  'after a check at 07:00, a resume at %s makes %i requests',
  async (now, expectedCount) => {
    const app = await startSubscriberApp('normal');
    await flushPromises();
    const getEntitlement = jest.spyOn(
      app.runtime.services.billing,
      'getEntitlement',
    );
    await app.setNow(now);
    await app.resume();
    expect(getEntitlement).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a resume finds a purchase that completed outside the app', async () => {
  const app = await startTestApp({
    controls: { billing: { status: 'active', response: 'empty' } },
  });
  await flushPromises();
  await app.setControl('billing', { response: 'normal' });
  await app.resume();
  await flushPromises();
  expect(app.select(selectIsPremium)).toBe(true);
});

test('an expired answer that was in flight does not undo a purchase', async () => {
  const app = await startTestApp({
    controls: { billing: { status: 'expired' } },
  });
  const { billing } = app.runtime.services;
  const expiredAnswer = await billing.getEntitlement();
  jest
    .spyOn(billing, 'getEntitlement')
    .mockReturnValue(
      new Promise(resolve => setTimeout(resolve, 2000, expiredAnswer)),
    );
  await app.resume();
  await app.setControl('billing', { status: 'active' });
  await jest.advanceTimersByTimeAsync(2000);
  expect(app.select(selectIsPremium)).toBe(true);
});

test('a clock set back does not extend the trust across a restart', async () => {
  const app = await startSubscriberApp('failure');
  await app.setNow('2026-06-01T07:00:00Z');
  const restartedApp = await app.restart();
  await restartedApp.setNow('2026-06-04T07:00:00Z');
  expect(restartedApp.select(selectIsPremium)).toBe(true);
  await restartedApp.setNow('2026-06-06T07:00:00Z');
  expect(restartedApp.select(selectIsPremium)).toBe(false);
});

test('a clock that was far ahead does not lock out a payer once the store answers', async () => {
  const app = await startSubscriberApp('failure');
  await app.setNow('2035-01-01T00:00:00Z');
  await flushPromises();
  expect(app.select(selectIsPremium)).toBe(false);
  await app.setControl('billing', { response: 'normal' });
  await app.setNow('2027-01-15T08:00:00Z');
  await flushPromises();
  expect(app.select(selectIsPremium)).toBe(true);
});

test('ads wait for the launch check, for 8 seconds at most', async () => {
  const app = await startTestApp({
    controls: { billing: { response: 'hanging' } },
  });
  await jest.advanceTimersByTimeAsync(7999);
  expect(app.select(selectIsAdVisible)).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(app.select(selectIsAdVisible)).toBe(true);
});

test('an unverified subscriber sees no ads', async () => {
  const app = await startSubscriberApp('failure', EIGHT_DAYS_AGO);
  await flushPromises();
  expect(app.select(selectIsAdVisible)).toBe(false);
});

test('no Premium table takes part in export or import', () => {
  expect(PREMIUM_TABLES.filter(table => table.merge)).toEqual([]);
});
