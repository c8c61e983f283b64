import type { Entitlement } from '../services/billingService';
import type { AppThunk } from '../state/types';
import { saveRows } from '../storage/write';
import { SECOND_MS, type Instant } from '../time/units';
import { withTimeout } from '../time/withTimeout';
import { applyStoreAnswer } from './access';
import {
  checkSettled,
  entitlementSaved,
  entitlementSaveFailed,
} from './premiumSlice';
import { selectEntitlement, selectIsPremium } from './selectors';
import { entitlementDocument, type CachedEntitlement } from './tables';

export const BILLING_TIMEOUT_MS = 8 * SECOND_MS;

/** Writes nothing if `update` returns its argument. */
export function updateEntitlement(
  update: (cached: CachedEntitlement, now: Instant) => CachedEntitlement,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, taskQueue }) =>
    taskQueue.run('entitlement', async () => {
      const cached = selectEntitlement(getState());
      const updated = update(cached, services.clock.now());
      if (updated !== cached) {
        const isSaved = await dispatch(
          saveRows(entitlementDocument, [updated]),
        );
        dispatch(isSaved ? entitlementSaved() : entitlementSaveFailed(updated));
      }
    });
}

export function saveStoreAnswer(answer: Entitlement): AppThunk<Promise<void>> {
  return updateEntitlement((cached, now) =>
    applyStoreAnswer(cached, answer, now),
  );
}

/** A failure or a timeout keeps the cached entitlement. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const wasPremium = selectIsPremium(getState());
    const answer = await withTimeout(
      services.billing.getEntitlement(),
      BILLING_TIMEOUT_MS,
    ).catch(() => null);
    // A purchase that completed during the request is newer than `answer`.
    const isStale = !wasPremium && selectIsPremium(getState());
    if (answer && !isStale) {
      await dispatch(saveStoreAnswer(answer));
    }
    dispatch(checkSettled());
  };
}
