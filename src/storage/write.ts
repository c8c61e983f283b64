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
import { DOCUMENT_ID, indexRowsById, type Document, type Table } from './table';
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
  return createWriteThunk(table, async (database, dispatch) => {
    const slots = await readSlots(
      database,
      table,
      rows.map(row => table.getId(row)),
    );
    await database.setMany(
      Object.fromEntries(
        slots.map(({ key }, index) => [key, encodeRow(table, rows[index])]),
      ),
    );
    dispatch(
      rowsReceived({ tableName: table.name, rows: indexRowsById(table, rows) }),
    );
  });
}

/**
 * Atomic read-modify-write: concurrent updates of one row all apply, and the
 * table need not be loaded. Writes nothing if `update` returns its argument.
 */
export function updateRow<Row>(
  table: Table<Row>,
  id: string,
  update: (stored: Row | undefined) => Row,
): WriteThunk {
  return createWriteThunk(table, async (database, dispatch) => {
    const [slot] = await readSlots(database, table, [id]);
    const row = update(slot.row);
    if (row !== slot.row) {
      await database.setMany({ [slot.key]: encodeRow(table, row) });
      dispatch(rowsReceived({ tableName: table.name, rows: { [id]: row } }));
    }
  });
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
    dispatch(
      tableLoaded({ tableName: table.name, rows: {}, unreadableValues: [] }),
    );
  });
}
