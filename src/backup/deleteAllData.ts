import { unlockJournal } from '../journal/lock';
import type { AppThunk } from '../state/types';
import type { Table } from '../storage/table';
import { clearLaunchTables, clearTable } from '../storage/write';

export type DeleteResult = 'deleted' | 'locked' | 'failed';

/**
 * The lock and the settings are deleted last, in one transaction. After a failure,
 * the remaining data is therefore still locked, and the user is still in Settings.
 */
export function deleteAllData(
  tables: readonly Table[],
): AppThunk<Promise<DeleteResult>> {
  return async (dispatch, _, { services, taskQueue }) => {
    if (!(await dispatch(unlockJournal()))) {
      return 'locked';
    }
    // A pending save or import would otherwise write into a cleared table.
    await taskQueue.waitUntilIdle();
    try {
      await services.files.deleteTemporaryFiles();
    } catch {
      return 'failed';
    }
    for (const table of tables.filter(
      ({ loading }) => loading === 'onDemand',
    )) {
      if (!(await dispatch(clearTable(table)))) {
        return 'failed';
      }
    }
    return (await dispatch(clearLaunchTables(tables))) ? 'deleted' : 'failed';
  };
}
