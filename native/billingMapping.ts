import type {
  Product,
  ProductSubscription,
  Purchase,
  PurchaseAndroid,
  PurchaseIOS,
  RenewalInfoIOS,
  SubscriptionOffer,
} from 'react-native-iap';
import config from '../ferah.config.json';
import {
  FREE_ENTITLEMENT,
  PLANS,
  type Entitlement,
  type EntitlementStatus,
  type Plan,
  type Price,
} from '../src/services/billingService';
import type { Instant } from '../src/time/units';

export type StoreProduct = Product | ProductSubscription;

export interface PlanOffer {
  productId: string;
  price: Price;
  /** Google Play only. */
  offerToken?: string;
}

const BILLING_PERIODS: Record<Plan, string> = { monthly: 'P1M', yearly: 'P1Y' };

/** Play Billing's `RecurrenceMode.INFINITE_RECURRING`. */
const INFINITE_RECURRING = 1;

export const PRODUCT_IDS: Record<Plan, string> = config.productIds;

function findPlan(productId: string): Plan | null {
  return PLANS.find(plan => PRODUCT_IDS[plan] === productId) ?? null;
}

/** True for a purchase of one of our plans whose payment is not pending. */
export function isPaidPurchase(purchase: Purchase): boolean {
  return (
    purchase.purchaseState === 'purchased' &&
    findPlan(purchase.productId) !== null
  );
}

function isAppStorePurchase(purchase: Purchase): purchase is PurchaseIOS {
  return purchase.store === 'apple';
}

export function needsAcknowledgement(purchase: Purchase): boolean {
  return (
    isPaidPurchase(purchase) &&
    'isAcknowledgedAndroid' in purchase &&
    !purchase.isAcknowledgedAndroid
  );
}

function createEntitlement(
  status: EntitlementStatus,
  purchase: Purchase,
  periodEnd?: Instant | null,
): Entitlement {
  return {
    status,
    plan: findPlan(purchase.productId),
    periodEnd: periodEnd ? new Date(periodEnd).toISOString() : null,
    customerEmail: null,
  };
}

/** Offline, StoreKit returns the ended period with missing or outdated renewal info. */
function isExpiryConfirmed(renewalInfo?: RenewalInfoIOS | null): boolean {
  if (!renewalInfo) {
    return false;
  }
  const { willAutoRenew, isInBillingRetry, expirationReason } = renewalInfo;
  return !willAutoRenew || Boolean(isInBillingRetry || expirationReason);
}

/** `transactions` is not empty and is sorted newest first. */
function getAppStoreEntitlement(
  transactions: PurchaseIOS[],
  now: Instant,
): Entitlement | null {
  const current = transactions.find(
    ({ revocationDateIOS, isUpgradedIOS, expirationDateIOS }) =>
      !revocationDateIOS && !isUpgradedIOS && (expirationDateIOS ?? 0) > now,
  );
  if (current) {
    return createEntitlement('active', current, current.expirationDateIOS);
  }
  const [latest] = transactions;
  if (latest.revocationDateIOS) {
    return createEntitlement('expired', latest, latest.revocationDateIOS);
  }
  const graceEnd = latest.renewalInfoIOS?.gracePeriodExpirationDate;
  if (graceEnd && graceEnd > now) {
    return createEntitlement('grace', latest, graceEnd);
  }
  return isExpiryConfirmed(latest.renewalInfoIOS)
    ? createEntitlement('expired', latest, latest.expirationDateIOS)
    : null;
}

/** Google Play lists a subscription in grace like an active one, and omits an expired one. */
function getGooglePlayEntitlement(purchases: PurchaseAndroid[]): Entitlement {
  const current = purchases.find(purchase => !purchase.isSuspendedAndroid);
  return current
    ? createEntitlement('active', current)
    : createEntitlement('expired', purchases[0]);
}

/** Returns `null` if a period has ended and the store does not say whether it renewed. */
export function mapPurchasesToEntitlement(
  purchases: Purchase[],
  now: Instant,
): Entitlement | null {
  const paidPurchases = purchases
    .filter(isPaidPurchase)
    .sort((first, second) => second.transactionDate - first.transactionDate);
  if (paidPurchases.length === 0) {
    return FREE_ENTITLEMENT;
  }
  return paidPurchases.every(isAppStorePurchase)
    ? getAppStoreEntitlement(paidPurchases, now)
    : getGooglePlayEntitlement(paidPurchases);
}

/** The first phase of a trial, an introductory offer or a prepaid plan is finite. */
function isBasePlanOffer(offer: SubscriptionOffer, plan: Plan): boolean {
  const firstPhase = offer.pricingPhasesAndroid?.pricingPhaseList[0];
  return (
    firstPhase?.recurrenceMode === INFINITE_RECURRING &&
    firstPhase.billingPeriod === BILLING_PERIODS[plan] &&
    !offer.installmentPlanDetailsAndroid
  );
}

/** Returns the regular offer for `plan`. Throws if the store does not sell it. */
export function getPlanOffer(
  products: readonly StoreProduct[],
  plan: Plan,
): PlanOffer {
  const productId = PRODUCT_IDS[plan];
  const product = products.find(candidate => candidate.id === productId);
  if (product?.platform === 'ios' && product.price) {
    return {
      productId,
      price: { displayPrice: product.displayPrice, amount: product.price },
    };
  }
  const offer = product?.subscriptionOffers?.find(candidate =>
    isBasePlanOffer(candidate, plan),
  );
  if (!offer?.offerTokenAndroid) {
    throw new Error(`The store has no offer for productId "${productId}"`);
  }
  return {
    productId,
    price: { displayPrice: offer.displayPrice, amount: offer.price },
    offerToken: offer.offerTokenAndroid,
  };
}
