import { useEffect, useState } from 'react';
import {
  resetExpiredCount,
  selectDhikrCount,
  selectIsCountExpired,
} from '../../dhikr/counter';
import type { DhikrSet } from '../../dhikr/sets';
import { selectIsForeground } from '../../state/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

/** Returns the count. An expired one restarts on mount and on resume, never during counting. */
export function useDhikrCount(set: DhikrSet): number {
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => selectDhikrCount(state, set));
  const isExpired = useAppSelector(state => selectIsCountExpired(state, set));
  const isForeground = useAppSelector(selectIsForeground);
  // Hides the expired count in the first frame, before the effect resets it.
  const [isRestarting, setIsRestarting] = useState(isExpired);
  useEffect(() => {
    if (isForeground) {
      dispatch(resetExpiredCount(set));
      setIsRestarting(false);
    }
  }, [dispatch, isForeground, set]);
  return isRestarting ? 0 : count;
}
