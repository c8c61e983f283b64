import type * as Iap from 'react-native-iap';

/** Behaves as the source of react-native-iap 16.7 and OpenIAP 3.6 does. */
export function createFakeIap() {
  const purchaseListeners = new Set<(purchase: Iap.Purchase) => void>();
  const errorListeners = new Set<(error: Iap.PurchaseError) => void>();
  const store = {
    isConnected: false,
    products: [] as Iap.ProductSubscription[],
    purchases: [] as Iap.Purchase[],
    emitPurchase: (purchase: Iap.Purchase) =>
      purchaseListeners.forEach(listener => listener(purchase)),
    emitError: (code: Iap.ErrorCode) =>
      errorListeners.forEach(listener => listener({ code, message: code })),
  };

  function assertConnected() {
    if (!store.isConnected) {
      throw new Error('not-prepared');
    }
  }

  function hasExpired(purchase: Iap.Purchase) {
    return (
      'expirationDateIOS' in purchase &&
      Number(purchase.expirationDateIOS) <= Date.now()
    );
  }

  const functions = {
    async initConnection() {
      store.isConnected = true;
      return true;
    },
    async fetchProducts({ skus }) {
      assertConnected();
      return store.products.filter(product => skus.includes(product.id));
    },
    async getAvailablePurchases(options) {
      assertConnected();
      return options?.onlyIncludeActiveItemsIOS === false
        ? store.purchases
        : store.purchases.filter(purchase => !hasExpired(purchase));
    },
    purchaseUpdatedListener(listener) {
      purchaseListeners.add(listener);
      return { remove: () => purchaseListeners.delete(listener) };
    },
    purchaseErrorListener(listener) {
      errorListeners.add(listener);
      return { remove: () => errorListeners.delete(listener) };
    },
    requestPurchase: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => {}),
    restorePurchases: jest.fn(async () => {}),
  } satisfies Partial<typeof Iap>;

  const ErrorCode = {
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  } satisfies Record<string, `${Iap.ErrorCode}`>;

  return { store, library: { ...functions, ErrorCode } };
}
