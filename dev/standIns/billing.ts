import {
  FREE_ENTITLEMENT,
  type BillingService,
  type Entitlement,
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

  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getEntitlement,
    restore: getEntitlement,
    async getPrices() {
      await simulateStoreRequest();
      if (control.get().response === 'empty') {
        throw new Error('The store lists no products: response is "empty"');
      }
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
    subscribe(listener) {
      let previousStatus = control.get().status;
      return control.subscribe(() => {
        const { status, response } = control.get();
        const { condition } = controls.get<NetworkState>('network').get();
        const isReachable = response === 'normal' && condition === 'online';
        if (status !== previousStatus && isReachable) {
          listener(readEntitlement());
        }
        previousStatus = status;
      });
    },
  };
}
