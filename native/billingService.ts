import { Platform } from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type PurchaseError,
} from 'react-native-iap';
import { isPremiumStatus } from '../src/premium/access';
import type {
  BillingService,
  Entitlement,
  EntitlementListener,
  PurchaseResult,
} from '../src/services/billingService';
import {
  getPlanOffer,
  isPaidPurchase,
  mapPurchasesToEntitlement,
  needsAcknowledgement,
  PRODUCT_IDS,
  type PlanOffer,
  type StoreProduct,
} from './billingMapping';

/** An open payment sheet. The library reports its result only through events. */
interface PurchaseRequest {
  resolve(result: PurchaseResult): void;
  reject(error: unknown): void;
}

let areListenersRegistered = false;
let purchaseRequest: PurchaseRequest | undefined;
let entitlementListener: EntitlementListener | undefined;

function finishPurchase(purchase: Purchase): void {
  finishTransaction({ purchase, isConsumable: false }).catch(() => {
    // The store reports an unfinished purchase again, so the next launch retries.
  });
}

function handlePurchaseUpdate(purchase: Purchase): void {
  if (purchase.purchaseState === 'pending') {
    purchaseRequest?.resolve({ outcome: 'pending' });
    return;
  }
  if (isPaidPurchase(purchase)) {
    finishPurchase(purchase);
  }
  const entitlement = mapPurchasesToEntitlement([purchase], Date.now());
  // One transaction can prove a subscription, but not that there is none.
  if (entitlement && isPremiumStatus(entitlement.status)) {
    entitlementListener?.(entitlement);
    purchaseRequest?.resolve({ outcome: 'purchased', entitlement });
  } else {
    purchaseRequest?.reject(
      new Error(`Purchase of productId "${purchase.productId}" is not active`),
    );
  }
}

function handlePurchaseError(error: PurchaseError): void {
  switch (error.code) {
    case ErrorCode.UserCancelled:
      purchaseRequest?.resolve({ outcome: 'cancelled' });
      break;
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      purchaseRequest?.resolve({ outcome: 'pending' });
      break;
    default:
      purchaseRequest?.reject(error);
  }
}

/** Runs before every call: Google Play drops the connection without an event. */
async function connectToStore(): Promise<void> {
  // Never removed, since the library replays buffered errors to the next listener.
  if (!areListenersRegistered) {
    purchaseUpdatedListener(handlePurchaseUpdate);
    purchaseErrorListener(handlePurchaseError);
    areListenersRegistered = true;
  }
  if (!(await initConnection())) {
    throw new Error('initConnection returned false');
  }
}

async function fetchPlanProducts(): Promise<StoreProduct[]> {
  await connectToStore();
  const skus = Object.values(PRODUCT_IDS);
  return (await fetchProducts({ skus, type: 'subs' })) ?? [];
}

async function listPurchases(): Promise<Purchase[]> {
  await connectToStore();
  const purchases = await getAvailablePurchases({
    includeSuspendedAndroid: true,
  });
  // The active list omits an App Store subscription in grace; only the history shows it.
  return Platform.OS === 'ios' && purchases.length === 0
    ? getAvailablePurchases({ onlyIncludeActiveItemsIOS: false })
    : purchases;
}

async function getEntitlement(): Promise<Entitlement> {
  const purchases = await listPurchases();
  // Google refunds a purchase that stays unacknowledged for 3 days.
  purchases.filter(needsAcknowledgement).forEach(finishPurchase);
  const entitlement = mapPurchasesToEntitlement(purchases, Date.now());
  if (!entitlement) {
    throw new Error('The store has no renewal status for the ended period');
  }
  return entitlement;
}

function openPaymentSheet({
  productId: sku,
  offerToken,
}: PlanOffer): Promise<PurchaseResult> {
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return new Promise<PurchaseResult>((resolve, reject) => {
    purchaseRequest = { resolve, reject };
    requestPurchase({
      type: 'subs',
      request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
    }).catch(reject);
  }).finally(() => {
    purchaseRequest = undefined;
  });
}

export const billingService: BillingService = {
  managementUrl:
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
  getEntitlement,
  async getPrices() {
    const products = await fetchPlanProducts();
    return {
      monthly: getPlanOffer(products, 'monthly').price,
      yearly: getPlanOffer(products, 'yearly').price,
    };
  },
  async purchase(plan, customerEmail) {
    const offer = getPlanOffer(await fetchPlanProducts(), plan);
    const result = await openPaymentSheet(offer);
    return result.outcome === 'purchased'
      ? { ...result, entitlement: { ...result.entitlement, customerEmail } }
      : result;
  },
  async restore() {
    // restorePurchases asks for the Apple Account's password, so try without it first.
    const entitlement = await getEntitlement().catch(() => null);
    if (entitlement && isPremiumStatus(entitlement.status)) {
      return entitlement;
    }
    await restorePurchases();
    return getEntitlement();
  },
  setEntitlementListener(listener) {
    entitlementListener = listener;
  },
};
