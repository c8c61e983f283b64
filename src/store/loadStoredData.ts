import { loadBuiltInBundle, loadDownloadedBundle } from '../library/refresh';
import type { LaunchFailure } from '../state/launchSlice';
import type { AppThunk } from '../state/types';
import { loadLaunchTables } from '../storage/load';
import { selectUnreadableValues } from '../storage/selectors';
import { ALL_TABLES } from './tables';

/**
 * Resolves to the reason why the app must not start, if there is one. A damaged
 * value is no such reason. After a failed read or with data of a newer format,
 * defaults would replace intact settings, the journal lock among them.
 */
export function loadStoredData(): AppThunk<Promise<LaunchFailure | undefined>> {
  return async (dispatch, getState) => {
    try {
      await Promise.all([
        dispatch(loadLaunchTables(ALL_TABLES)),
        dispatch(loadBuiltInBundle()),
      ]);
    } catch {
      return 'readFailed';
    }
    for (const { reason } of selectUnreadableValues(getState())) {
      if (reason !== 'invalid') {
        return reason;
      }
    }
    await dispatch(loadDownloadedBundle());
    return undefined;
  };
}
