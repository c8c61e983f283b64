import { selectCurrentPrayerStart } from '../prayer/selectors';
import type { AppThunk, RootState } from '../state/types';
import { selectRow } from '../storage/selectors';
import { saveRows } from '../storage/write';
import { countChanged, countsStored, selectUnstoredCounts } from './dhikrSlice';
import { getMaxCount, getProgress } from './progress';
import { AFTER_PRAYER_SET_ID, FREE_SET, type DhikrSet } from './sets';
import { dhikrCountsTable, type DhikrCount } from './tables';

function selectCountRow(
  state: RootState,
  setId: string,
): DhikrCount | undefined {
  return (
    selectUnstoredCounts(state)[setId] ??
    selectRow(state, dhikrCountsTable, setId)
  );
}

export function selectDhikrCount(state: RootState, set: DhikrSet): number {
  return Math.min(selectCountRow(state, set.id)?.count ?? 0, getMaxCount(set));
}

/** True if the free count is above 0 and newer than the count after prayer. */
export function selectIsFreeCountInProgress(state: RootState): boolean {
  const freeRow = selectCountRow(state, FREE_SET.id);
  const afterPrayerRow = selectCountRow(state, AFTER_PRAYER_SET_ID);
  if (!freeRow || freeRow.count === 0) {
    return false;
  }
  return (
    !afterPrayerRow ||
    Date.parse(freeRow.updatedAt) > Date.parse(afterPrayerRow.updatedAt)
  );
}

/** True if `set` is finished, or if its count belongs to an earlier prayer. */
export function selectIsCountExpired(state: RootState, set: DhikrSet): boolean {
  const row = selectCountRow(state, set.id);
  if (!row || row.count === 0) {
    return false;
  }
  const prayerStart = selectCurrentPrayerStart(state);
  const isFromEarlierPrayer =
    set.id === AFTER_PRAYER_SET_ID &&
    prayerStart !== null &&
    Date.parse(row.updatedAt) < prayerStart;
  return isFromEarlierPrayer || getProgress(set, row.count).isFinished;
}

/** Writes the latest counts, so all taps made during one write share the next. */
export function storeCounts(): AppThunk<Promise<void>> {
  return (dispatch, getState, { taskQueue }) =>
    taskQueue.run('storeDhikrCounts', async () => {
      const rows = Object.values(selectUnstoredCounts(getState()));
      if (
        rows.length > 0 &&
        (await dispatch(saveRows(dhikrCountsTable, rows)))
      ) {
        dispatch(countsStored(rows));
      }
    });
}

/** Changes the state at once and stores it in the background. */
function setCount(set: DhikrSet, count: number): AppThunk {
  return (dispatch, _, { services }) => {
    const updatedAt = new Date(services.clock.now()).toISOString();
    dispatch(countChanged({ setId: set.id, count, updatedAt }));
    dispatch(storeCounts());
  };
}

export function incrementCount(set: DhikrSet): AppThunk {
  return (dispatch, getState, { services }) => {
    const count = selectDhikrCount(getState(), set) + 1;
    if (count <= getMaxCount(set)) {
      dispatch(setCount(set, count));
      const { isAtBoundary } = getProgress(set, count);
      services.haptics.play(isAtBoundary ? 'success' : 'tap');
    }
  };
}

export function decrementCount(set: DhikrSet): AppThunk {
  return (dispatch, getState) => {
    const count = selectDhikrCount(getState(), set);
    dispatch(setCount(set, Math.max(count - 1, 0)));
  };
}

export function resetCount(set: DhikrSet): AppThunk {
  return setCount(set, 0);
}

export function resetExpiredCount(set: DhikrSet): AppThunk {
  return (dispatch, getState) => {
    if (selectIsCountExpired(getState(), set)) {
      dispatch(resetCount(set));
    }
  };
}
