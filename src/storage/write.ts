import type { KeyValueDatabase } from '../services/storageService';
import type { AppDispatch, AppThunk } from '../state/types';
import { filterTableKeys, readSlots } from './readRows';
import { encodeRow } from './rowCodec';
import {
  rowDeleted,
  rowsReceived,
  tableLoaded,
  writeFailed,
} from './storageSlice';
import { DOCUMENT_ID, type Document, type Table } from './table';
import { withDatabase } from './withDatabase';

/**
 * Resolves to true once the change is stored and in the state. On failure it
 * resolves to false, nothing has changed, and the app shows a message.
 */
export type WriteThunk = AppThunk<Promise<boolean>>;

function createWriteThunk(
  table: Table,
  write: (database: KeyValueDatabase, dispatch: AppDispatch) => Promise<void>,
): WriteThunk {
  return async (dispatch, _, context) => {
    try {
      await withDatabase(context, table, database => write(database, dispatch));
      return true;
    } catch {
      dispatch(writeFailed());
      return false;
    }
  };
}

/** Inserts or replaces `rows` in one transaction. */
export function saveRows<Row>(
  table: Table<Row>,
  rows: readonly Row[],
): WriteThunk {
  const ids = rows.map(row => table.getId(row));
  return updateRows(table, ids, (_, index) => rows[index]);
}

/**
 * Atomic read-modify-write: concurrent updates of a row all apply, and the table
 * need not be loaded. A row is not written if `update` returns `stored`.
 */
export function updateRows<Row>(
  table: Table<Row>,
  ids: string[],
  update: (stored: Row | undefined, index: number) => Row,
): WriteThunk {
  return createWriteThunk(table, async (database, dispatch) => {
    const encodedRows: Record<string, string> = {};
    const rows: Record<string, Row> = {};
    (await readSlots(database, table, ids)).forEach((slot, index) => {
      const row = update(slot.row, index);
      if (row !== slot.row) {
        encodedRows[slot.key] = encodeRow(table, row);
        rows[ids[index]] = row;
      }
    });
    if (Object.keys(rows).length > 0) {
      await database.setMany(encodedRows);
      dispatch(rowsReceived({ tableName: table.name, rows }));
    }
  });
}

/** `updateRows` for one row. */
export function updateRow<Row>(
  table: Table<Row>,
  id: string,
  update: (stored: Row | undefined) => Row,
): WriteThunk {
  return updateRows(table, [id], stored => update(stored));
}

/** Merges `changes` into `document`. Pass a function if they depend on its value. */
export function updateDocument<Value extends object>(
  document: Document<Value>,
  changes: Partial<Value> | ((stored: Value) => Partial<Value>),
): WriteThunk {
  return updateRow(document, DOCUMENT_ID, (stored = document.defaultValue) => ({
    ...stored,
    ...(typeof changes === 'function' ? changes(stored) : changes),
  }));
}

export function deleteRow(table: Table, id: string): WriteThunk {
  return createWriteThunk(table, async (database, dispatch) => {
    const [slot] = await readSlots(database, table, [id]);
    await database.removeMany([slot.key]);
    dispatch(rowDeleted({ tableName: table.name, id }));
  });
}

function resetTableState(dispatch: AppDispatch, table: Table): void {
  dispatch(
    tableLoaded({ tableName: table.name, rows: {}, unreadableValues: [] }),
  );
}

/** Deletes everything stored for `table`, unreadable values included. */
export function clearTable(table: Table): WriteThunk {
  return createWriteThunk(table, async (database, dispatch) => {
    if (table.loading === 'onDemand') {
      await database.clear();
    } else {
      await database.removeMany(
        filterTableKeys(table, await database.getAllKeys()),
      );
    }
    resetTableState(dispatch, table);
  });
}

/** Clears the database of the `atLaunch` tables among `tables`, in one transaction. */
export function clearLaunchTables(tables: readonly Table[]): WriteThunk {
  const launchTables = tables.filter(table => table.loading === 'atLaunch');
  return createWriteThunk(launchTables[0], async (database, dispatch) => {
    await database.clear();
    launchTables.forEach(table => resetTableState(dispatch, table));
  });
}
