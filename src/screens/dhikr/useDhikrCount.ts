import { useEffect, useState } from 'react';
import { resetCount, selectDhikrCount } from '../../dhikr/counter';
import { getProgress } from '../../dhikr/progress';
import type { DhikrSet } from '../../dhikr/sets';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

/** Returns the stored count. A set that is already finished on mount restarts from 0. */
export function useDhikrCount(set: DhikrSet): number {
  const dispatch = useAppDispatch();
  const storedCount = useAppSelector(state => selectDhikrCount(state, set));
  const [isRestarting, setIsRestarting] = useState(
    () => getProgress(set, storedCount).isFinished,
  );
  useEffect(() => {
    if (isRestarting) {
      dispatch(resetCount(set)).then(() => setIsRestarting(false));
    }
  }, [dispatch, isRestarting, set]);
  return isRestarting ? 0 : storedCount;
}
