export const PLANS = ['yearly', 'monthly'] as const;
export const ENTITLEMENT_STATUSES = [
  'free',
  'active',
  'grace',
  'expired',
] as const;

export type Plan = (typeof PLANS)[number];
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

export interface Price {
  /** As the store formats it, with the currency. */
  displayPrice: string;
  amount: number;
}

export type Prices = Record<Plan, Price>;

export interface Entitlement {
  /** `free` is an empty answer, which stores also give to paying users. */
  status: EntitlementStatus;
  plan: Plan | null;
  /** The end of the paid period or of grace. Google Play reports neither. */
  periodEnd: string | null;
  customerEmail: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  status: 'free',
  plan: null,
  periodEnd: null,
  customerEmail: null,
};

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'pending' | 'cancelled' };

export type EntitlementListener = (entitlement: Entitlement) => void;

/** Every call rejects if the store fails, and none has a timeout of its own. */
export interface BillingService {
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
  getPrices(): Promise<Prices>;
  /** `email` is returned as `customerEmail`; it is never sent to the store. */
  purchase(plan: Plan, email: string | null): Promise<PurchaseResult>;
  /** Like `getEntitlement`, but may ask the user to sign in to the store. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** `listener` receives renewals, and pending purchases that complete later. */
  setEntitlementListener(listener: EntitlementListener): void;
}
