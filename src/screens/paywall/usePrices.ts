import { useCallback, useEffect, useState } from 'react';
import { refreshPrices } from '../../premium/prices';
import { selectLastKnownPrices } from '../../premium/selectors';
import type { Prices } from '../../services/billingService';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

interface PricesRequest {
  status: 'loading' | 'loaded' | 'failed';
  prices: Prices | null;
}

/** Asks the store for its prices. Until it answers, `prices` holds the last known ones. */
export function usePrices(): PricesRequest & { loadPrices: () => void } {
  const dispatch = useAppDispatch();
  const lastKnownPrices = useAppSelector(selectLastKnownPrices);
  const [request, setRequest] = useState<PricesRequest>({
    status: 'loading',
    prices: null,
  });

  const loadPrices = useCallback(async () => {
    setRequest({ status: 'loading', prices: null });
    const prices = await dispatch(refreshPrices());
    setRequest({ status: prices ? 'loaded' : 'failed', prices });
  }, [dispatch]);

  useEffect(() => {
    loadPrices();
  }, [loadPrices]);

  return {
    status: request.status,
    prices: request.prices ?? lastKnownPrices,
    loadPrices,
  };
}
