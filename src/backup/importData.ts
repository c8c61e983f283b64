import { unlockJournal } from '../journal/lock';
import type { AppThunk } from '../state/types';
import { splitIntoBatches } from '../storage/batches';
import type { Table } from '../storage/table';
import { updateRows, type WriteThunk } from '../storage/write';
import { MAX_IMPORT_BYTES, type ExportedTable } from './format';
import { mergeRow, planImport, type ImportPlan } from './importPlan';
import { parseExport, type ParseFailure } from './parseExport';
import { createProgressTracker, type ProgressListener } from './progress';

export type ImportFailure =
  | ParseFailure
  | {
      failure:
        'tooLarge' | 'openFailed' | 'readFailed' | 'locked' | 'writeFailed';
    };

/** Lets the user pick a file and plans its import. Resolves to `undefined` on cancel. */
export function prepareImport(
  tables: readonly Table[],
  onProgress?: ProgressListener,
): AppThunk<Promise<ImportPlan | ImportFailure | undefined>> {
  return async (dispatch, _, { services }) => {
    const file = await services.files
      .pickTextFile(MAX_IMPORT_BYTES)
      .catch(() => undefined);
    if (!file) {
      return { failure: 'openFailed' };
    }
    if (file.status === 'cancelled') {
      return undefined;
    }
    if (file.status !== 'read') {
      return { failure: file.status === 'tooLarge' ? 'tooLarge' : 'foreign' };
    }
    // Parsing and planning each make up half of the progress.
    const parsedExport = await parseExport(
      file.text,
      tables,
      onProgress && (fraction => onProgress(fraction / 2)),
    );
    if ('failure' in parsedExport) {
      return parsedExport;
    }
    try {
      return await dispatch(
        planImport(
          parsedExport,
          tables,
          onProgress && (fraction => onProgress((1 + fraction) / 2)),
        ),
      );
    } catch {
      return { failure: 'readFailed' };
    }
  };
}

/** Merges with the rows as stored now, which may have changed since planning. */
function mergeRows(table: ExportedTable, rows: unknown[]): WriteThunk {
  return updateRows(
    table,
    rows.map(row => table.getId(row)),
    (stored, index) => mergeRow(table, stored, rows[index]),
  );
}

/**
 * Resolves to the failure, if any. Each batch is one transaction, and merging is
 * idempotent, so importing the file again completes an interrupted import.
 */
export function applyImport(
  plan: ImportPlan,
  onProgress?: ProgressListener,
): AppThunk<Promise<ImportFailure | undefined>> {
  return (dispatch, _, { taskQueue }) =>
    taskQueue.run('import', async () => {
      // An import can replace entries, so it is behind the lock like any edit.
      if (!(await dispatch(unlockJournal()))) {
        return { failure: 'locked' };
      }
      const advanceProgress = createProgressTracker(
        plan.tables.map(({ rowsToMerge }) => rowsToMerge),
        onProgress,
      );
      for (const { table, rowsToMerge } of plan.tables) {
        for (const batch of splitIntoBatches(rowsToMerge)) {
          if (!(await dispatch(mergeRows(table, batch)))) {
            return { failure: 'writeFailed' };
          }
          await advanceProgress(batch.length);
        }
      }
      return undefined;
    });
}
