import { useEffect, useState } from 'react';
import { searchCities } from '../../places/thunks';
import type { City } from '../../services/geoService';
import { useAppDispatch } from '../../state/hooks';

type SearchState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'ready'; cities: City[] };

/** Keeps the previous results until those for `query` arrive. */
export function useCitySearch(
  query: string,
): SearchState & { retry: () => void } {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<SearchState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(searchCities(query)).then(
      cities => isCurrent && setState({ status: 'ready', cities }),
      () => isCurrent && setState({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, query, retryCount]);

  return { ...state, retry: () => setRetryCount(retryCount + 1) };
}
