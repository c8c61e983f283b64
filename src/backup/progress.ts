/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type AdvanceProgress = (rowCount: number) => Promise<void>;

/**
 * Tracks work over all items of `rowLists`. The returned function counts `rowCount`
 * more rows as processed. After each `onProgress` call it yields, so the screen can render.
 */
export function createProgressTracker(
  rowLists: readonly (readonly unknown[])[],
  onProgress?: ProgressListener,
): AdvanceProgress {
  const totalCount = rowLists.reduce((sum, rows) => sum + rows.length, 0);
  let processedCount = 0;
  return async rowCount => {
    processedCount += rowCount;
    if (onProgress) {
      onProgress(Math.min(1, processedCount / totalCount));
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
  };
}
