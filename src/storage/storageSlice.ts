import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TableContents } from './readRows';

export type TableStatus = 'unloaded' | 'loaded' | 'failed';

export interface TableState extends TableContents<unknown> {
  status: TableStatus;
  /** From 0 to 1. Set only while a table of several batches loads. */
  loadProgress?: number;
}

/** A mirror of what is stored. It changes only after a read or write succeeded. */
interface StorageState {
  tables: Partial<Record<string, TableState>>;
  failedWriteCount: number;
}

declare module '../state/types' {
  interface RootState {
    storage: StorageState;
  }
}

type TableAction<Fields = unknown> = PayloadAction<
  { tableName: string } & Fields
>;

const initialState: StorageState = { tables: {}, failedWriteCount: 0 };

function getOrCreateTable(state: StorageState, tableName: string): TableState {
  return (state.tables[tableName] ??= {
    status: 'unloaded',
    rows: {},
    unreadableValues: [],
  });
}

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    tableLoaded(state, { payload }: TableAction<TableContents<unknown>>) {
      const { tableName, ...contents } = payload;
      state.tables[tableName] = { status: 'loaded', ...contents };
    },
    tableLoadProgressed(state, { payload }: TableAction<{ fraction: number }>) {
      getOrCreateTable(state, payload.tableName).loadProgress =
        payload.fraction;
    },
    tableLoadFailed(state, { payload }: TableAction) {
      getOrCreateTable(state, payload.tableName).status = 'failed';
    },
    rowsReceived(
      state,
      { payload }: TableAction<{ rows: Record<string, unknown> }>,
    ) {
      Object.assign(
        getOrCreateTable(state, payload.tableName).rows,
        payload.rows,
      );
    },
    rowDeleted(state, { payload }: TableAction<{ id: string }>) {
      delete getOrCreateTable(state, payload.tableName).rows[payload.id];
    },
    writeFailed(state) {
      state.failedWriteCount += 1;
    },
  },
});

export const {
  tableLoaded,
  tableLoadProgressed,
  tableLoadFailed,
  rowsReceived,
  rowDeleted,
  writeFailed,
} = storageSlice.actions;
