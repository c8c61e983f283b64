import type { Plan, PurchaseResult } from '../services/billingService';
import { selectAppState } from '../state/deviceSlice';
import type { AppThunk } from '../state/types';
import { MINUTE_MS } from '../time/units';
import { withTimeout } from '../time/withTimeout';
import {
  BILLING_TIMEOUT_MS,
  refreshEntitlement,
  saveStoreAnswer,
  updateEntitlement,
} from './entitlement';
import { refreshPrices } from './prices';
import { selectIsPremium } from './selectors';

const SIGN_IN_TIMEOUT_MS = 2 * MINUTE_MS;

export type PurchaseOutcome =
  PurchaseResult['outcome'] | 'restored' | 'failed' | 'unavailable';

export type RestoreOutcome = 'restored' | 'notFound' | 'unavailable';

export function purchasePlan(
  plan: Plan,
  email: string | null,
): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { services }) => {
    // The payment sheet can have no timeout, so first confirm that the store answers.
    const [prices] = await Promise.all([
      dispatch(refreshPrices()),
      dispatch(refreshEntitlement()),
    ]);
    // Google Play would sell a subscriber the other plan as a second subscription.
    if (selectIsPremium(getState())) {
      return 'restored';
    }
    if (!prices) {
      return 'unavailable';
    }
    try {
      const result = await services.billing.purchase(plan, email);
      if (result.outcome === 'purchased') {
        await dispatch(saveStoreAnswer(result.entitlement));
      } else if (result.outcome === 'pending' && email !== null) {
        await dispatch(
          updateEntitlement(cached => ({ ...cached, customerEmail: email })),
        );
      }
      return result.outcome;
    } catch {
      return 'failed';
    }
  };
}

export function restorePurchase(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, { services }) => {
    // An answer that arrives after the timeout is still saved.
    const request = services.billing
      .restore()
      .then(answer => dispatch(saveStoreAnswer(answer)));

    function waitForAnswer(timeoutMs: number): Promise<boolean> {
      return withTimeout(request, timeoutMs).then(
        () => true,
        () => false,
      );
    }

    let hasAnswer = await waitForAnswer(BILLING_TIMEOUT_MS);
    // The app is inactive while the store's sign-in dialog covers it.
    if (!hasAnswer && selectAppState(getState()) !== 'active') {
      hasAnswer = await waitForAnswer(SIGN_IN_TIMEOUT_MS);
    }
    if (!hasAnswer) {
      return 'unavailable';
    }
    return selectIsPremium(getState()) ? 'restored' : 'notFound';
  };
}
