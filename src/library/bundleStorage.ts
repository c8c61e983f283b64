import type { AppThunk } from '../state/types';
import { loadRows } from '../storage/load';
import { selectDocument, selectRow } from '../storage/selectors';
import {
  deleteRow,
  saveRows,
  updateDocument,
  type WriteThunk,
} from '../storage/write';
import { bundleChunks, bundleDownload } from './tables';

/** Android cannot read back a value over about 2 MB; a code unit takes up to 3 bytes. */
const CHUNK_LENGTH = 250_000;

function listChunkIds({
  version,
  chunkCount,
}: {
  version: number;
  chunkCount: number;
}): string[] {
  return Array.from(
    { length: chunkCount },
    (_, index) => `${version}-${index}`,
  );
}

/** The previous download stays readable until the new one is stored in full. */
export function saveBundleJson(version: number, json: string): WriteThunk {
  return async (dispatch, getState) => {
    const previousIds = listChunkIds(
      selectDocument(getState(), bundleDownload),
    );
    const download = {
      version,
      chunkCount: Math.ceil(json.length / CHUNK_LENGTH),
    };
    const chunkIds = listChunkIds(download);
    const chunks = chunkIds.map((id, index) => ({
      id,
      json: json.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
    }));
    const isSaved =
      (await dispatch(saveRows(bundleChunks, chunks))) &&
      (await dispatch(updateDocument(bundleDownload, download)));
    if (isSaved) {
      const obsoleteIds = previousIds.filter(id => !chunkIds.includes(id));
      await Promise.all(
        obsoleteIds.map(id => dispatch(deleteRow(bundleChunks, id))),
      );
    }
    return isSaved;
  };
}

/** Resolves to `undefined` if a chunk is missing or unreadable. */
export function loadBundleJson(): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    const chunkIds = listChunkIds(selectDocument(getState(), bundleDownload));
    await dispatch(loadRows(bundleChunks, chunkIds));
    const parts = chunkIds.map(
      id => selectRow(getState(), bundleChunks, id)?.json,
    );
    return parts.includes(undefined) ? undefined : parts.join('');
  };
}
