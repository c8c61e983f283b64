import type { Plan, PurchaseResult } from '../services/billingService';
import { selectAppState } from '../state/deviceSlice';
import type { AppThunk } from '../state/types';
import { MINUTE_MS } from '../time/units';
import { withTimeout } from '../time/withTimeout';
import { isPremiumStatus } from './access';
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
    async function requestRestore(): Promise<RestoreOutcome> {
      const answer = await services.billing.restore();
      await dispatch(saveStoreAnswer(answer));
      return isPremiumStatus(answer.status) ? 'restored' : 'notFound';
    }

    // The request outlives a timeout, so a late answer is still saved.
    const request = requestRestore();

    function waitForOutcome(timeoutMs: number): Promise<RestoreOutcome> {
      return withTimeout(request, timeoutMs).catch(() => 'unavailable');
    }

    const outcome = await waitForOutcome(BILLING_TIMEOUT_MS);
    const isSignInDialogOpen = selectAppState(getState()) !== 'active';
    return outcome === 'unavailable' && isSignInDialogOpen
      ? waitForOutcome(SIGN_IN_TIMEOUT_MS)
      : outcome;
  };
}
