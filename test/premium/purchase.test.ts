import { purchasePlan, restorePurchase } from '../../src/premium/purchase';
import {
  selectEntitlement,
  selectIsPremium,
} from '../../src/premium/selectors';
import { clearTable } from '../../src/storage/write';
import { ALL_TABLES } from '../../src/store/tables';
import { startTestApp } from '../support/testApp';

async function startApp(billing = {}) {
  const app = await startTestApp({ controls: { billing } });
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

const clearAllTables = app =>
  Promise.all(ALL_TABLES.map(table => app.dispatch(clearTable(table))));

beforeEach(() => jest.useFakeTimers());

test('a purchase survives an offline restart', async () => {
  const app = await startApp();
  expect(await app.dispatch(purchasePlan('monthly', 'ayse@example.com'))).toBe(
    'purchased',
  );
  await app.setControl('network', { condition: 'offline' });
  expect((await app.restart()).select(selectEntitlement)).toMatchObject({
    status: 'active',
    plan: 'monthly',
    customerEmail: 'ayse@example.com',
  });
});

test.each(['pending', 'cancelled', 'failed'])(
  'a %s purchase unlocks nothing',
  async purchaseOutcome => {
    const app = await startApp({ purchaseOutcome });
    expect(await app.dispatch(purchasePlan('yearly', null))).toBe(
      purchaseOutcome,
    );
    expect(app.select(selectIsPremium)).toBe(false);
  },
);

test('a pending purchase keeps its e-mail address until it completes', async () => {
  const app = await startApp({ purchaseOutcome: 'pending' });
  await app.dispatch(purchasePlan('yearly', 'ayse@example.com'));
  await app.setControl('billing', { status: 'active' });
  expect(app.select(selectEntitlement)).toMatchObject({
    status: 'active',
    customerEmail: 'ayse@example.com',
  });
});

test('a purchase unlocks Premium on a full disk', async () => {
  const app = await startApp();
  await app.setControl('storage', { failure: 'writes' });
  await app.dispatch(purchasePlan('yearly', null));
  expect(app.select(selectIsPremium)).toBe(true);
});

test('a subscriber is not sold a second subscription', async () => {
  const app = await startApp({ status: 'active', plan: 'monthly' });
  await clearAllTables(app);
  expect(await app.dispatch(purchasePlan('yearly', null))).toBe('restored');
  expect(app.select(selectEntitlement).plan).toBe('monthly');
});

test.each([
  ['purchase', purchasePlan('yearly', null)],
  ['restore', restorePurchase()],
])('a %s times out after 8 seconds without an answer', async (_, thunk) => {
  const app = await startApp({ response: 'hanging' });
  const outcome = app.dispatch(thunk);
  await jest.advanceTimersByTimeAsync(8000);
  expect(await outcome).toBe('unavailable');
});

test('restore waits while the sign-in dialog covers the app', async () => {
  const app = await startApp({ status: 'active' });
  await app.setControl('network', { condition: 'slow' });
  const outcome = app.dispatch(restorePurchase());
  await app.setControl('device', { appState: 'inactive' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await outcome).toBe('restored');
});

test('restore recovers Premium after every table was cleared', async () => {
  const app = await startApp({ status: 'active' });
  await clearAllTables(app);
  expect(app.select(selectIsPremium)).toBe(false);
  expect(await app.dispatch(restorePurchase())).toBe('restored');
  expect(app.select(selectIsPremium)).toBe(true);
});

test.each(['free', 'expired'])(
  'restore finds nothing with status %s',
  async status => {
    const app = await startApp({ status });
    expect(await app.dispatch(restorePurchase())).toBe('notFound');
  },
);

test('restore reports an empty answer as not found, and keeps trusted access', async () => {
  const app = await startApp({ status: 'active' });
  await app.setControl('billing', { response: 'empty' });
  expect(await app.dispatch(restorePurchase())).toBe('notFound');
  expect(app.select(selectIsPremium)).toBe(true);
});
