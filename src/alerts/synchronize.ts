// SCAFFOLD
import type { AppThunk } from '../state/types';

export function synchronizeAlerts(): AppThunk<Promise<void>> {
  return async () => {};
}
