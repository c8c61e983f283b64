// SCAFFOLD
import type { AppThunk } from '../state/types';

export function loadDownloadedBundle(): AppThunk<Promise<void>> {
  return async () => {};
}
