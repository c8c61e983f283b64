import { unlockJournal } from '../journal/lock';
import { lastExport } from '../journal/tables';
import { selectDeviceDate } from '../state/deviceSlice';
import type { AppThunk } from '../state/types';
import type { Table } from '../storage/table';
import { updateDocument } from '../storage/write';
import type { ProgressListener } from './progress';
import { serializeExport } from './serializeExport';

interface ExportOptions {
  /** Shares the file even if storage failed to return some values. */
  allowIncomplete?: boolean;
  /** Once aborted, the share sheet does not open. */
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

export type ExportResult =
  | { status: 'shared' | 'cancelled' | 'locked' | 'readFailed' | 'shareFailed' }
  | { status: 'incomplete'; missingCount: number };

/** Offers the user's data in `tables` to the share sheet. Never rejects. */
export function exportData(
  tables: readonly Table[],
  { allowIncomplete = false, signal, onProgress }: ExportOptions = {},
): AppThunk<Promise<ExportResult>> {
  return async (dispatch, getState, { services }) => {
    if (!(await dispatch(unlockJournal()))) {
      return { status: 'locked' };
    }
    const exportedAt = new Date(services.clock.now()).toISOString();
    const data = await dispatch(
      serializeExport(tables, exportedAt, onProgress),
    ).catch(() => undefined);
    if (!data) {
      return { status: 'readFailed' };
    }
    const missingCount = data.unreadableValues.filter(
      value => value.rawValue === null,
    ).length;
    if (missingCount > 0 && !allowIncomplete) {
      return { status: 'incomplete', missingCount };
    }
    if (signal?.aborted) {
      return { status: 'cancelled' };
    }
    // The lock closes if the app leaves the foreground during a long export.
    if (!(await dispatch(unlockJournal()))) {
      return { status: 'locked' };
    }
    try {
      const isShared = await services.files.shareTextFile({
        fileName: `ferah-${selectDeviceDate(getState())}.json`,
        mimeType: 'application/json',
        chunks: data.chunks,
      });
      if (!isShared) {
        return { status: 'cancelled' };
      }
    } catch {
      return { status: 'shareFailed' };
    }
    await dispatch(updateDocument(lastExport, { exportedAt }));
    return { status: 'shared' };
  };
}
