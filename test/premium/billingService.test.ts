import config from '../../ferah.config.json';
import { refreshEntitlement } from '../../src/premium/entitlement';
import { selectIsPremium } from '../../src/premium/selectors';
import { DAY_MS } from '../../src/time/units';
import { createFakeIap } from '../support/fakeIap';
import {
  createAppleProduct,
  createApplePurchase,
  createGoogleOffer,
  createGoogleProduct,
  createGooglePurchase,
  NOW,
} from '../support/storeFixtures';
import { startTestApp } from '../support/testApp';

const { monthly, yearly } = config.productIds;

const PRODUCTS = {
  ios: [createAppleProduct(monthly, 50), createAppleProduct(yearly, 400)],
  android: [
    createGoogleProduct(monthly, [
      createGoogleOffer('monthly', [
        { price: 50, billingPeriod: 'P1M', recurrenceMode: 1 },
      ]),
    ]),
    createGoogleProduct(yearly, [
      createGoogleOffer('yearly', [
        { price: 400, billingPeriod: 'P1Y', recurrenceMode: 1 },
      ]),
    ]),
  ],
};

function loadBillingService(platform, purchases = []) {
  const { store, library } = createFakeIap();
  Object.assign(store, { products: PRODUCTS[platform], purchases });
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  jest.doMock('react-native-iap', () => library);
  const { billingService: billing } = require('../../native/billingService');
  return { billing, store, library };
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe.each(['ios', 'android'])('%s', platform => {
  const createPurchase =
    platform === 'ios' ? createApplePurchase : createGooglePurchase;

  test('getPrices returns both localized prices', async () => {
    const { billing } = loadBillingService(platform);
    expect(await billing.getPrices()).toEqual({
      monthly: { displayPrice: '₺50', amount: 50 },
      yearly: { displayPrice: '₺400', amount: 400 },
    });
  });

  test('getPrices rejects on an empty product list', async () => {
    const { billing, store } = loadBillingService(platform);
    store.products = [];
    await expect(billing.getPrices()).rejects.toThrow('no offer');
  });

  test('a purchase resolves from its event', async () => {
    const { billing, store } = loadBillingService(platform);
    const result = billing.purchase('yearly', 'ayse@example.com');
    await flushPromises();
    store.emitPurchase(createPurchase({ productId: yearly }));
    expect(await result).toMatchObject({
      outcome: 'purchased',
      entitlement: {
        status: 'active',
        plan: 'yearly',
        customerEmail: 'ayse@example.com',
      },
    });
  });

  test('closing the payment sheet is a cancellation', async () => {
    const { billing, store } = loadBillingService(platform);
    const result = billing.purchase('yearly', null);
    await flushPromises();
    store.emitError('user-cancelled');
    expect(await result).toEqual({ outcome: 'cancelled' });
  });

  test('any other error event rejects the purchase', async () => {
    const { billing, store } = loadBillingService(platform);
    const result = billing.purchase('yearly', null);
    await flushPromises();
    store.emitError('network-error');
    await expect(result).rejects.toMatchObject({ code: 'network-error' });
  });

  test('a purchase that completes later is finished and unlocks the app', async () => {
    const { billing, store, library } = loadBillingService(platform);
    const app = await startTestApp({}, { billing });
    const purchase = createPurchase();
    store.emitPurchase(purchase);
    await flushPromises();
    expect(app.select(selectIsPremium)).toBe(true);
    expect(library.finishTransaction).toHaveBeenCalledWith({
      purchase,
      isConsumable: false,
    });
  });
});

describe('Google Play', () => {
  test('C36: the launch after an interrupted purchase unlocks and acknowledges it', async () => {
    const purchase = createGooglePurchase({ isAcknowledgedAndroid: false });
    const { billing, library } = loadBillingService('android', [purchase]);
    const app = await startTestApp({}, { billing });
    await flushPromises();
    expect(app.select(selectIsPremium)).toBe(true);
    expect(library.finishTransaction.mock.calls).toEqual([
      [{ purchase, isConsumable: false }],
    ]);
  });

  test('a failed acknowledgement keeps access and is retried by the next check', async () => {
    const { billing, library } = loadBillingService('android', [
      createGooglePurchase({ isAcknowledgedAndroid: false }),
    ]);
    library.finishTransaction.mockRejectedValueOnce(new Error('network-error'));
    expect((await billing.getEntitlement()).status).toBe('active');
    await billing.getEntitlement();
    expect(library.finishTransaction).toHaveBeenCalledTimes(2);
  });

  test('a pending purchase is reported and not acknowledged', async () => {
    const purchase = createGooglePurchase({
      purchaseState: 'pending',
      isAcknowledgedAndroid: false,
    });
    const { billing, store, library } = loadBillingService('android', [
      purchase,
    ]);
    const result = billing.purchase('yearly', null);
    await flushPromises();
    store.emitPurchase(purchase);
    expect(await result).toEqual({ outcome: 'pending' });
    await billing.getEntitlement();
    expect(library.finishTransaction).not.toHaveBeenCalled();
  });

  test('the request holds the offer token and no e-mail address', async () => {
    const { billing, library } = loadBillingService('android');
    billing.purchase('yearly', 'ayse@example.com');
    await flushPromises();
    expect(library.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: {
        apple: { sku: yearly },
        google: {
          skus: [yearly],
          subscriptionOffers: [{ sku: yearly, offerToken: 'yearly-token' }],
        },
      },
    });
  });

  test('a call after a dropped connection reconnects', async () => {
    const { billing, store } = loadBillingService('android', [
      createGooglePurchase(),
    ]);
    await billing.getEntitlement();
    store.isConnected = false;
    expect((await billing.getEntitlement()).status).toBe('active');
  });
});

describe('App Store', () => {
  test('grace is found although the active list omits it', async () => {
    const { billing } = loadBillingService('ios', [
      createApplePurchase({
        expirationDateIOS: NOW - DAY_MS,
        renewalInfoIOS: {
          willAutoRenew: true,
          gracePeriodExpirationDate: NOW + DAY_MS,
        },
      }),
    ]);
    expect((await billing.getEntitlement()).status).toBe('grace');
  });

  test('a renewal while offline does not lock out the payer', async () => {
    const { billing } = loadBillingService('ios', [
      createApplePurchase({
        expirationDateIOS: NOW - DAY_MS,
        renewalInfoIOS: null,
      }),
    ]);
    const entitlement = {
      status: 'active',
      periodEnd: '2027-01-14T07:00:00.000Z',
      checkedAt: '2027-01-12T07:00:00.000Z',
    };
    const app = await startTestApp({ documents: { entitlement } }, { billing });
    await app.dispatch(refreshEntitlement());
    expect(app.select(selectIsPremium)).toBe(true);
  });

  test('Ask to Buy is a pending purchase', async () => {
    const { billing, store } = loadBillingService('ios');
    const result = billing.purchase('monthly', null);
    await flushPromises();
    store.emitError('deferred-payment');
    expect(await result).toEqual({ outcome: 'pending' });
  });

  test('restore does not ask for a sign-in if the device knows the subscription', async () => {
    const { billing, library } = loadBillingService('ios', [
      createApplePurchase(),
    ]);
    expect((await billing.restore()).status).toBe('active');
    expect(library.restorePurchases).not.toHaveBeenCalled();
  });

  test('restore synchronizes if the device knows no subscription', async () => {
    const { billing, store, library } = loadBillingService('ios');
    library.restorePurchases.mockImplementation(async () => {
      store.purchases = [createApplePurchase()];
    });
    expect((await billing.restore()).status).toBe('active');
  });
});
