import type { AppThunk, ThunkContext } from '../state/types';
import { splitIntoBatches } from '../storage/batches';
import { filterTableKeys, readSlots } from '../storage/readRows';
import { encodeRow } from '../storage/rowCodec';
import type { Table } from '../storage/table';
import { withDatabase } from '../storage/withDatabase';
import { getCategory, type Category } from './categories';
import { isExportedTable, type ExportedTable } from './format';
import type { ParsedExport, TableRows } from './parseExport';
import {
  createProgressTracker,
  type AdvanceProgress,
  type ProgressListener,
} from './progress';

export const ROW_OUTCOMES = ['added', 'updated', 'skipped'] as const;

export type RowCounts = Record<(typeof ROW_OUTCOMES)[number], number>;

interface TablePlan {
  table: ExportedTable;
  /** The imported rows that add or update a stored row. */
  rowsToMerge: unknown[];
  counts: RowCounts;
}

export interface ImportPlan extends Omit<ParsedExport, 'tables'> {
  tables: TablePlan[];
  /** Whether storage holds exportable rows other than settings. */
  hasStoredUserData: boolean;
}

/** Returns `stored` itself if `imported` changes nothing. */
export function mergeRow(
  table: ExportedTable,
  stored: unknown,
  imported: unknown,
): unknown {
  if (stored === undefined) {
    return imported;
  }
  const merged = table.merge(stored, imported);
  const isUnchanged =
    merged === stored || encodeRow(table, merged) === encodeRow(table, stored);
  return isUnchanged ? stored : merged;
}

async function planTable(
  context: ThunkContext,
  { table, rows }: TableRows,
  advanceProgress: AdvanceProgress,
): Promise<TablePlan> {
  const rowsToMerge: unknown[] = [];
  const counts = { added: 0, updated: 0, skipped: 0 };
  for (const batch of splitIntoBatches(rows)) {
    const ids = batch.map(row => table.getId(row));
    const slots = await withDatabase(context, table, database =>
      readSlots(database, table, ids),
    );
    slots.forEach(({ row: stored }, index) => {
      if (mergeRow(table, stored, batch[index]) === stored) {
        counts.skipped += 1;
      } else {
        counts[stored === undefined ? 'added' : 'updated'] += 1;
        rowsToMerge.push(batch[index]);
      }
    });
    await advanceProgress(batch.length);
  }
  return { table, rowsToMerge, counts };
}

async function hasUserData(
  context: ThunkContext,
  tables: readonly Table[],
): Promise<boolean> {
  const keyLists = await Promise.all(
    tables
      .filter(
        table => isExportedTable(table) && getCategory(table) !== 'settings',
      )
      .map(table =>
        withDatabase(context, table, async database =>
          filterTableKeys(table, await database.getAllKeys()),
        ),
      ),
  );
  return keyLists.some(keys => keys.length > 0);
}

/** Compares `parsedExport` with storage and writes nothing. Rejects if a read fails. */
export function planImport(
  parsedExport: ParsedExport,
  allTables: readonly Table[],
  onProgress?: ProgressListener,
): AppThunk<Promise<ImportPlan>> {
  return async (_dispatch, _getState, context) => {
    const advanceProgress = createProgressTracker(
      parsedExport.tables.map(({ rows }) => rows),
      onProgress,
    );
    const tables: TablePlan[] = [];
    for (const tableRows of parsedExport.tables) {
      tables.push(await planTable(context, tableRows, advanceProgress));
    }
    const hasStoredUserData = await hasUserData(context, allTables);
    return { ...parsedExport, tables, hasStoredUserData };
  };
}

export function omitSettings(plan: ImportPlan): ImportPlan {
  return {
    ...plan,
    tables: plan.tables.filter(
      ({ table }) => getCategory(table) !== 'settings',
    ),
  };
}

/** Sums over the tables of `category`, or over all tables without one. */
export function countRows(plan: ImportPlan, category?: Category): RowCounts {
  const totals = { added: 0, updated: 0, skipped: 0 };
  for (const { table, counts } of plan.tables) {
    if (category === undefined || getCategory(table) === category) {
      for (const outcome of ROW_OUTCOMES) {
        totals[outcome] += counts[outcome];
      }
    }
  }
  return totals;
}

export function hasChanges({ added, updated }: RowCounts): boolean {
  return added + updated > 0;
}
