import type { RootState } from '../state/types';
import type { UnreadableValue } from './readRows';
import type { TableState, TableStatus } from './storageSlice';
import { DOCUMENT_ID, type Document, type Table } from './table';

const UNLOADED_TABLE: TableState = {
  status: 'unloaded',
  rows: {},
  unreadableValues: [],
};

function selectTableState(state: RootState, table: Table): TableState {
  return state.storage.tables[table.name] ?? UNLOADED_TABLE;
}

export function selectTableStatus(state: RootState, table: Table): TableStatus {
  return selectTableState(state, table).status;
}

export function selectLoadProgress(
  state: RootState,
  table: Table,
): number | undefined {
  return selectTableState(state, table).loadProgress;
}

/** Rows by id. For an on-demand table, only those loaded or written so far. */
export function selectRows<Row>(
  state: RootState,
  table: Table<Row>,
): Record<string, Row> {
  // Every row passed table.schema before it entered the slice.
  return selectTableState(state, table).rows as Record<string, Row>;
}

export function selectRow<Row>(
  state: RootState,
  table: Table<Row>,
  id: string,
): Row | undefined {
  return selectRows(state, table)[id];
}

export function selectDocument<Value>(
  state: RootState,
  document: Document<Value>,
): Value {
  return selectRow(state, document, DOCUMENT_ID) ?? document.defaultValue;
}

export function selectUnreadableKeys(state: RootState, table: Table): string[] {
  return selectTableState(state, table).unreadableValues.map(({ key }) => key);
}

/** Covers the tables loaded so far. Returns a new array on each call. */
export function selectUnreadableValues(state: RootState): UnreadableValue[] {
  return Object.values(state.storage.tables).flatMap(
    table => table?.unreadableValues ?? [],
  );
}

export function selectFailedWriteCount(state: RootState): number {
  return state.storage.failedWriteCount;
}
