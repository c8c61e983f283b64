import {
  getPlanOffer,
  mapPurchasesToEntitlement,
  PRODUCT_IDS,
} from '../../native/billingMapping';
import { DAY_MS } from '../../src/time/units';
import {
  createAppleProduct,
  createApplePurchase,
  createGoogleOffer,
  createGoogleProduct,
  createGooglePurchase,
  NOW,
} from '../support/storeFixtures';

const getStatus = (...purchases) =>
  mapPurchasesToEntitlement(purchases, NOW).status;

const createEndedPurchase = renewalInfoIOS =>
  createApplePurchase({
    transactionDate: NOW - 31 * DAY_MS,
    expirationDateIOS: NOW - DAY_MS,
    renewalInfoIOS,
  });

describe('App Store', () => {
  test('an unexpired transaction is active until its expiration date', () => {
    expect(mapPurchasesToEntitlement([createApplePurchase()], NOW)).toEqual({
      status: 'active',
      plan: 'monthly',
      periodEnd: '2027-01-25T07:00:00.000Z',
      customerEmail: null,
    });
  });

  test('a cancelled subscription is active for the rest of its period', () => {
    expect(
      getStatus(
        createApplePurchase({ renewalInfoIOS: { willAutoRenew: false } }),
      ),
    ).toBe('active');
  });

  test('in grace, periodEnd is the end of grace', () => {
    const purchase = createEndedPurchase({
      willAutoRenew: true,
      isInBillingRetry: true,
      gracePeriodExpirationDate: NOW + 5 * DAY_MS,
    });
    expect(mapPurchasesToEntitlement([purchase], NOW)).toMatchObject({
      status: 'grace',
      periodEnd: '2027-01-20T07:00:00.000Z',
    });
  });

  test.each([
    ['cancellation', { willAutoRenew: false }],
    [
      'billing retry without grace',
      { willAutoRenew: true, isInBillingRetry: true },
    ],
    [
      'the end of grace',
      {
        willAutoRenew: true,
        isInBillingRetry: true,
        gracePeriodExpirationDate: NOW - 1,
      },
    ],
    ['an expiration reason', { willAutoRenew: true, expirationReason: '3' }],
  ])('an ended period is expired after %s', (_, renewalInfo) => {
    expect(getStatus(createEndedPurchase(renewalInfo))).toBe('expired');
  });

  test.each([
    ['missing', null],
    ['outdated', { willAutoRenew: true, isInBillingRetry: false }],
  ])(
    'an ended period with %s renewal info is inconclusive',
    (_, renewalInfo) => {
      expect(
        mapPurchasesToEntitlement([createEndedPurchase(renewalInfo)], NOW),
      ).toBeNull();
    },
  );

  test('a refunded transaction is expired before its expiration date', () => {
    expect(
      getStatus(
        createEndedPurchase(null),
        createApplePurchase({ revocationDateIOS: NOW - 1 }),
      ),
    ).toBe('expired');
  });

  test('after a change of plan, the new plan is reported', () => {
    const purchases = [
      createApplePurchase({ isUpgradedIOS: true }),
      createApplePurchase({ productId: PRODUCT_IDS.yearly }),
    ];
    expect(mapPurchasesToEntitlement(purchases, NOW).plan).toBe('yearly');
  });

  test('the price is the localized regular price', () => {
    const products = [createAppleProduct(PRODUCT_IDS.monthly, 50)];
    expect(getPlanOffer(products, 'monthly').price).toEqual({
      displayPrice: '₺50',
      amount: 50,
    });
  });
});

describe('Google Play', () => {
  test('a listed purchase is active and has no period end', () => {
    expect(mapPurchasesToEntitlement([createGooglePurchase()], NOW)).toEqual({
      status: 'active',
      plan: 'yearly',
      periodEnd: null,
      customerEmail: null,
    });
  });

  test.each([
    [{ isAutoRenewing: false }, 'active'],
    [{ isSuspendedAndroid: true }, 'expired'],
    [{ purchaseState: 'pending' }, 'free'],
    [{ purchaseState: 'unknown' }, 'free'],
    [{ productId: 'other.product' }, 'free'],
  ])('a purchase with %j is %s', (changes, expected) => {
    expect(getStatus(createGooglePurchase(changes))).toBe(expected);
  });

  test('an active purchase takes precedence over a newer suspended one', () => {
    const suspended = createGooglePurchase({
      isSuspendedAndroid: true,
      transactionDate: NOW,
    });
    expect(getStatus(suspended, createGooglePurchase())).toBe('active');
  });

  test('the offer is the base plan, not a trial, a prepaid plan or another period', () => {
    const basePhase = { price: 400, billingPeriod: 'P1Y', recurrenceMode: 1 };
    const product = createGoogleProduct(PRODUCT_IDS.yearly, [
      createGoogleOffer('trial', [
        { price: 0, billingPeriod: 'P1W', recurrenceMode: 2 },
        basePhase,
      ]),
      createGoogleOffer('prepaid', [{ ...basePhase, recurrenceMode: 3 }]),
      createGoogleOffer('quarterly', [{ ...basePhase, billingPeriod: 'P3M' }]),
      createGoogleOffer('base', [basePhase]),
    ]);
    expect(getPlanOffer([product], 'yearly')).toEqual({
      productId: PRODUCT_IDS.yearly,
      price: { displayPrice: '₺400', amount: 400 },
      offerToken: 'base-token',
    });
  });

  test('a product without offers is an error that names its id', () => {
    const products = [createGoogleProduct(PRODUCT_IDS.yearly, [])];
    expect(() => getPlanOffer(products, 'yearly')).toThrow(PRODUCT_IDS.yearly);
  });
});
