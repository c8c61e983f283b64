import type { Prices } from '../services/billingService';
import type { AppThunk } from '../state/types';
import { updateDocument } from '../storage/write';
import { withTimeout } from '../time/withTimeout';
import { BILLING_TIMEOUT_MS } from './entitlement';
import { pricesDocument } from './tables';

const MONTHS_PER_YEAR = 12;
const FLOATING_POINT_TOLERANCE = 1e-9;

/** Rounds down, so that it never overstates. 0 if the yearly plan saves nothing. */
export function getYearlySavingPercent({ monthly, yearly }: Prices): number {
  const saving = 1 - yearly.amount / (monthly.amount * MONTHS_PER_YEAR);
  return saving > 0 ? Math.floor(saving * 100 + FLOATING_POINT_TOLERANCE) : 0;
}

/** Resolves to the store's current prices, or to `null` after a failure or a timeout. */
export function refreshPrices(): AppThunk<Promise<Prices | null>> {
  return async (dispatch, _, { services }) => {
    const prices = await withTimeout(
      services.billing.getPrices(),
      BILLING_TIMEOUT_MS,
    ).catch(() => null);
    if (prices) {
      await dispatch(updateDocument(pricesDocument, { lastKnown: prices }));
    }
    return prices;
  };
}
