import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { tableLoaded } from '../storage/storageSlice';
import { dhikrCountsTable, type DhikrCount } from './tables';

interface DhikrState {
  /** By set id: counts whose write is pending or has failed. */
  unstoredCounts: Record<string, DhikrCount>;
}

declare module '../state/types' {
  interface RootState {
    dhikr: DhikrState;
  }
}

const initialState: DhikrState = { unstoredCounts: {} };

export const dhikrSlice = createSlice({
  name: 'dhikr',
  initialState,
  reducers: {
    countChanged(state, { payload: row }: PayloadAction<DhikrCount>) {
      state.unstoredCounts[row.setId] = row;
    },
    countsStored(state, { payload: rows }: PayloadAction<DhikrCount[]>) {
      for (const row of rows) {
        // A count that changed during the write is still unstored.
        if (shallowEqual(state.unstoredCounts[row.setId], row)) {
          delete state.unstoredCounts[row.setId];
        }
      }
    },
  },
  extraReducers: builder => {
    // "Delete all data" dispatches this for each cleared table.
    builder.addCase(tableLoaded, (state, { payload }) =>
      payload.tableName === dhikrCountsTable.name ? initialState : state,
    );
  },
  selectors: { selectUnstoredCounts: state => state.unstoredCounts },
});

export const { countChanged, countsStored } = dhikrSlice.actions;
export const { selectUnstoredCounts } = dhikrSlice.selectors;
