import type {
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  PurchaseAndroid,
  PurchaseIOS,
  SubscriptionOffer,
} from 'react-native-iap';
import config from '../../ferah.config.json';
import { DAY_MS } from '../../src/time/units';

export const NOW = Date.parse('2027-01-15T07:00:00Z');

export function createApplePurchase(
  changes: Partial<PurchaseIOS> = {},
): PurchaseIOS {
  return {
    id: '2000001',
    transactionId: '2000001',
    store: 'apple',
    productId: config.productIds.monthly,
    purchaseState: 'purchased',
    quantity: 1,
    isAutoRenewing: true,
    transactionDate: NOW - 20 * DAY_MS,
    expirationDateIOS: NOW + 10 * DAY_MS,
    renewalInfoIOS: { willAutoRenew: true, isInBillingRetry: false },
    ...changes,
  };
}

export function createGooglePurchase(
  changes: Partial<PurchaseAndroid> = {},
): PurchaseAndroid {
  return {
    id: 'GPA.1',
    store: 'google',
    productId: config.productIds.yearly,
    purchaseState: 'purchased',
    purchaseToken: 'purchase-token',
    quantity: 1,
    isAutoRenewing: true,
    isAcknowledgedAndroid: true,
    isSuspendedAndroid: false,
    transactionDate: NOW - 20 * DAY_MS,
    ...changes,
  };
}

export function createAppleProduct(
  id: string,
  price: number,
): ProductSubscriptionIOS {
  return {
    id,
    platform: 'ios',
    type: 'subs',
    typeIOS: 'auto-renewable-subscription',
    title: 'Premium',
    displayNameIOS: 'Premium',
    description: '',
    currency: 'TRY',
    price,
    displayPrice: `₺${price}`,
    introductoryPricePaymentModeIOS: 'empty',
    isFamilyShareableIOS: false,
    jsonRepresentationIOS: '{}',
  };
}

/** As in the library, the offer's own price is that of its first phase. */
export function createGoogleOffer(
  id: string,
  phases: { price: number; billingPeriod: string; recurrenceMode: number }[],
): SubscriptionOffer {
  return {
    id,
    type: 'introductory',
    price: phases[0].price,
    displayPrice: `₺${phases[0].price}`,
    offerTokenAndroid: `${id}-token`,
    pricingPhasesAndroid: {
      pricingPhaseList: phases.map(({ price, ...phase }) => ({
        ...phase,
        billingCycleCount: 0,
        formattedPrice: `₺${price}`,
        priceAmountMicros: String(price * 1_000_000),
        priceCurrencyCode: 'TRY',
      })),
    },
  };
}

export function createGoogleProduct(
  id: string,
  subscriptionOffers: SubscriptionOffer[],
): ProductSubscriptionAndroid {
  return {
    id,
    platform: 'android',
    type: 'subs',
    title: 'Premium',
    nameAndroid: 'Premium',
    description: '',
    currency: 'TRY',
    displayPrice: '',
    subscriptionOffers,
  };
}
