// SCAFFOLD
import type { AppThunk } from '../state/types';

export function synchronizeWidgets(): AppThunk<Promise<void>> {
  return async () => {};
}
