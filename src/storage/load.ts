import type { AppThunk } from '../state/types';
import { readSlots, readTable } from './readRows';
import { selectRows, selectTableStatus } from './selectors';
import {
  rowsReceived,
  tableLoaded,
  tableLoadFailed,
  tableLoadProgressed,
} from './storageSlice';
import { indexRowsById, type Table } from './table';
import { withDatabase } from './withDatabase';

/** Loads the `atLaunch` tables among `tables`. Rejects if their keys cannot be listed. */
export function loadLaunchTables(
  tables: readonly Table[],
): AppThunk<Promise<void>> {
  const launchTables = tables.filter(table => table.loading === 'atLaunch');
  return (dispatch, _, context) =>
    withDatabase(context, launchTables[0], async database => {
      const allKeys = await database.getAllKeys();
      await Promise.all(
        launchTables.map(async table => {
          const contents = await readTable(database, table, allKeys);
          dispatch(tableLoaded({ tableName: table.name, ...contents }));
        }),
      );
    });
}

/** Loads all of `table` unless it is loaded. Resolves to false if that fails. */
export function loadTable(table: Table): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, context) => {
    try {
      await withDatabase(context, table, async database => {
        if (selectTableStatus(getState(), table) !== 'loaded') {
          const contents = await readTable(
            database,
            table,
            await database.getAllKeys(),
            fraction =>
              dispatch(
                tableLoadProgressed({ tableName: table.name, fraction }),
              ),
          );
          dispatch(tableLoaded({ tableName: table.name, ...contents }));
        }
      });
      return true;
    } catch {
      dispatch(tableLoadFailed({ tableName: table.name }));
      return false;
    }
  };
}

/** Loads the rows with `ids`, unless they are loaded. Resolves to false if that fails. */
export function loadRows(
  table: Table,
  ids: string[],
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, context) => {
    try {
      await withDatabase(context, table, async database => {
        const loadedRows = selectRows(getState(), table);
        const missingIds = ids.filter(id => loadedRows[id] === undefined);
        const slots = await readSlots(database, table, missingIds);
        const rows = slots
          .map(slot => slot.row)
          .filter(row => row !== undefined);
        if (rows.length > 0) {
          dispatch(
            rowsReceived({
              tableName: table.name,
              rows: indexRowsById(table, rows),
            }),
          );
        }
      });
      return true;
    } catch {
      return false;
    }
  };
}
