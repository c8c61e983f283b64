import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { AppThunk, RootState } from '../state/types';
import {
  addMonths,
  listDatesOfMonth,
  type IsoDate,
  type IsoMonth,
} from '../time/isoDate';
import { loadRows } from './load';
import { selectRows } from './selectors';
import type { Table } from './table';

/**
 * Loads `month` of a table that is keyed by date, and the month before it, so that
 * turning back renders once. Resolves to false if that fails.
 */
export function loadMonthRows(
  table: Table,
  month: IsoMonth,
): AppThunk<Promise<boolean>> {
  return loadRows(
    table,
    [month, addMonths(month, -1)].flatMap(listDatesOfMonth),
  );
}

/** The selector's result keeps its reference when rows of other months change. */
export function createMonthRowsSelector<Row>(
  table: Table<Row>,
): (state: RootState, month: IsoMonth) => Partial<Record<IsoDate, Row>> {
  return createSelector(
    [
      (state: RootState) => selectRows(state, table),
      (_: RootState, month: IsoMonth) => month,
    ],
    (rows, month) =>
      Object.fromEntries(
        listDatesOfMonth(month).map(date => [date, rows[date]]),
      ),
    {
      memoize: lruMemoize,
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );
}
