import {
  FREE_ENTITLEMENT,
  type BillingService,
  type Entitlement,
  type EntitlementListener,
  type EntitlementStatus,
  type Plan,
  type Prices,
} from '../../src/services/billingService';
import { DAY_MS, SECOND_MS } from '../../src/time/units';
import type { StandInContext } from './context';
import { simulateRequest, type NetworkState } from './network';

export interface BillingState {
  status: EntitlementStatus;
  plan: Plan;
  /** `slow` answers within the app's timeout; `hanging` never answers. */
  response: 'normal' | 'slow' | 'hanging' | 'failure' | 'empty';
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'failed';
  /** Google Play reports no period end, no grace and no expiry. */
  store: 'appStore' | 'googlePlay';
}

const SLOW_RESPONSE_MS = 3 * SECOND_MS;

const PRICES: Prices = {
  monthly: { displayPrice: '€2.99', amount: 2.99 },
  yearly: { displayPrice: '€19.99', amount: 19.99 },
};

const PERIOD_DAYS: Record<Plan, number> = { monthly: 30, yearly: 365 };
const GRACE_DAYS = 16;

export function createBillingStandIn({
  controls,
  clock,
}: StandInContext): BillingService {
  const control = controls.create<BillingState>('billing', {
    status: 'free',
    plan: 'yearly',
    response: 'normal',
    purchaseOutcome: 'purchased',
    store: 'appStore',
  });
  let entitlementListener: EntitlementListener | undefined;

  async function simulateStoreRequest(): Promise<void> {
    await simulateRequest(controls);
    const { response } = control.get();
    if (response === 'failure') {
      throw new Error('Billing request failed: response is "failure"');
    }
    if (response === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    if (response === 'hanging') {
      await new Promise(() => {});
    }
  }

  function readEntitlement(): Entitlement {
    const { status, plan, store } = control.get();
    if (status === 'free') {
      return FREE_ENTITLEMENT;
    }
    if (store === 'googlePlay') {
      return status === 'expired'
        ? FREE_ENTITLEMENT
        : { ...FREE_ENTITLEMENT, status: 'active', plan };
    }
    const remainingDays = {
      active: PERIOD_DAYS[plan],
      grace: GRACE_DAYS,
      expired: -1,
    }[status];
    const periodEnd = new Date(clock.now() + remainingDays * DAY_MS);
    return {
      status,
      plan,
      periodEnd: periodEnd.toISOString(),
      customerEmail: null,
    };
  }

  async function getEntitlement(): Promise<Entitlement> {
    await simulateStoreRequest();
    return control.get().response === 'empty'
      ? FREE_ENTITLEMENT
      : readEntitlement();
  }

  function emitEntitlement(): void {
    const { status, response } = control.get();
    const { condition } = controls.get<NetworkState>('network').get();
    if (status !== 'free' && response === 'normal' && condition === 'online') {
      entitlementListener?.(readEntitlement());
    }
  }

  let previousStatus = control.get().status;
  control.subscribe(() => {
    if (control.get().status !== previousStatus) {
      previousStatus = control.get().status;
      emitEntitlement();
    }
  });

  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getEntitlement,
    restore: getEntitlement,
    async getPrices() {
      await simulateStoreRequest();
      return PRICES;
    },
    async purchase(plan, email) {
      await simulateStoreRequest();
      const outcome = control.get().purchaseOutcome;
      if (outcome === 'failed') {
        throw new Error('Purchase failed: purchaseOutcome is "failed"');
      }
      if (outcome !== 'purchased') {
        return { outcome };
      }
      control.set({ status: 'active', plan });
      return {
        outcome,
        entitlement: { ...readEntitlement(), customerEmail: email },
      };
    },
    setEntitlementListener(listener) {
      entitlementListener = listener;
      emitEntitlement();
    },
  };
}
