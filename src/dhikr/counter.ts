import type { AppThunk, RootState } from '../state/types';
import { selectRow } from '../storage/selectors';
import { updateRow, type WriteThunk } from '../storage/write';
import { getMaxCount, getProgress } from './progress';
import { AFTER_PRAYER_SET_ID, FREE_SET, type DhikrSet } from './sets';
import { dhikrCountsTable } from './tables';

export function selectDhikrCount(state: RootState, set: DhikrSet): number {
  return selectRow(state, dhikrCountsTable, set.id)?.count ?? 0;
}

/** True if the free count is above 0 and newer than the count after prayer. */
export function selectIsFreeCountInProgress(state: RootState): boolean {
  const freeRow = selectRow(state, dhikrCountsTable, FREE_SET.id);
  const afterPrayerRow = selectRow(
    state,
    dhikrCountsTable,
    AFTER_PRAYER_SET_ID,
  );
  if (!freeRow || freeRow.count === 0) {
    return false;
  }
  return (
    !afterPrayerRow ||
    Date.parse(freeRow.updatedAt) > Date.parse(afterPrayerRow.updatedAt)
  );
}

/** `getNextCount` receives the stored count, so taps add up while a write is pending. */
function updateCount(
  set: DhikrSet,
  getNextCount: (count: number) => number,
): WriteThunk {
  return (dispatch, _, { services }) =>
    dispatch(
      updateRow(dhikrCountsTable, set.id, stored => {
        const count = getNextCount(
          Math.min(stored?.count ?? 0, getMaxCount(set)),
        );
        const updatedAt = new Date(services.clock.now()).toISOString();
        return stored?.count === count
          ? stored
          : { setId: set.id, count, updatedAt };
      }),
    );
}

/** The haptic follows the write: a tap that the user felt is stored. */
export function incrementCount(set: DhikrSet): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    const maxCount = getMaxCount(set);
    let requestedCount = 0;
    const isStored = await dispatch(
      updateCount(set, count => {
        requestedCount = count + 1;
        return Math.min(requestedCount, maxCount);
      }),
    );
    if (isStored && requestedCount <= maxCount) {
      const { isAtBoundary } = getProgress(set, requestedCount);
      services.haptics.play(isAtBoundary ? 'success' : 'tap');
    }
  };
}

export function decrementCount(set: DhikrSet): WriteThunk {
  return updateCount(set, count => Math.max(count - 1, 0));
}

export function resetCount(set: DhikrSet): WriteThunk {
  return updateCount(set, () => 0);
}
