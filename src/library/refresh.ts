import { selectDeviceDate } from '../state/deviceSlice';
import type { AppThunk } from '../state/types';
import { selectDocument } from '../storage/selectors';
import { updateDocument } from '../storage/write';
import type { ContentBundle } from './bundleSchema';
import { loadBundleJson, saveBundleJson } from './bundleStorage';
import {
  bundleActivated,
  refreshFinished,
  refreshStarted,
  selectIsRefreshing,
} from './librarySlice';
import { selectBundle } from './selectors';
import { bundleDownload } from './tables';
import { validateBundle } from './validateBundle';

type RefreshResult =
  | 'updated'
  | 'notConfigured'
  | 'alreadyRunning'
  | 'downloadFailed'
  | 'invalid'
  | 'notNewer'
  | 'writeFailed';

function parseBundle(json: string): ContentBundle | undefined {
  try {
    const result = validateBundle(JSON.parse(json));
    return 'bundle' in result ? result.bundle : undefined;
  } catch {
    return undefined;
  }
}

/** The content build validated this file, so launch does not repeat that work. */
export function loadBuiltInBundle(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    const json = await services.dataFiles.readText('bundle.json');
    dispatch(bundleActivated(JSON.parse(json)));
  };
}

/** Activates the stored download, unless the built-in bundle is as new or the download is damaged. */
export function loadDownloadedBundle(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { version } = selectDocument(getState(), bundleDownload);
    if (version <= selectBundle(getState()).version) {
      return;
    }
    const json = await dispatch(loadBundleJson());
    const bundle = json === undefined ? undefined : parseBundle(json);
    if (bundle) {
      dispatch(bundleActivated(bundle));
    }
  };
}

function installBundle(json: string): AppThunk<Promise<RefreshResult>> {
  return async (dispatch, getState) => {
    const bundle = parseBundle(json);
    if (!bundle) {
      return 'invalid';
    }
    if (bundle.version <= selectBundle(getState()).version) {
      return 'notNewer';
    }
    if (!(await dispatch(saveBundleJson(bundle.version, json)))) {
      return 'writeFailed';
    }
    dispatch(bundleActivated(bundle));
    return 'updated';
  };
}

/** Never rejects. With any result but `updated`, the current bundle stays. */
export function refreshBundle(): AppThunk<Promise<RefreshResult>> {
  return async (dispatch, getState, { services }) => {
    if (selectIsRefreshing(getState())) {
      return 'alreadyRunning';
    }
    dispatch(refreshStarted());
    try {
      const json = await services.contentSource.fetchBundleJson();
      if (json === null) {
        return 'notConfigured';
      }
      const checkedOn = selectDeviceDate(getState());
      await dispatch(updateDocument(bundleDownload, { checkedOn }));
      return await dispatch(installBundle(json));
    } catch {
      return 'downloadFailed';
    } finally {
      dispatch(refreshFinished());
    }
  };
}
