import { AppState } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import { HOUR_MS } from '../src/time/units';

/** On Android, react-native-share's file provider serves the internal cache only. */
const SHARED_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/shared`;

/** Android resolves a share when an app is chosen, before that app has read the file. */
const RETENTION_MS = HOUR_MS;

export interface SharedFile {
  url: string;
  /** The MIME type. */
  type: string;
}

interface FileContent {
  fileName: string;
  type: string;
  data: string;
  encoding: 'utf8' | 'base64';
}

/** Deletes the shared files written at least `minAgeMs` ago. */
export async function deleteSharedFiles(minAgeMs: number): Promise<void> {
  if (!(await BlobUtil.fs.exists(SHARED_DIRECTORY))) {
    return;
  }
  for (const entry of await BlobUtil.fs.lstat(SHARED_DIRECTORY)) {
    // Android returns `lastModified` as a string, despite its declared type.
    if (Date.now() - Number(entry.lastModified) >= minAgeMs) {
      await BlobUtil.fs.unlink(`${SHARED_DIRECTORY}/${entry.filename}`);
    }
  }
}

async function deleteExpiredFiles(): Promise<void> {
  try {
    await deleteSharedFiles(RETENTION_MS);
  } catch {
    // The next cleanup retries; a leftover file must not block a share.
  }
}

/** Deletes expired files whenever the app enters or leaves the foreground. */
export function startSharedFileCleanup(): void {
  AppState.addEventListener('change', deleteExpiredFiles);
}

/** Each file gets its own directory, so a repeated `fileName` overwrites nothing in use. */
export async function writeSharedFile({
  fileName,
  type,
  data,
  encoding,
}: FileContent): Promise<SharedFile> {
  await deleteExpiredFiles();
  const path = `${SHARED_DIRECTORY}/${createUuid()}/${fileName}`;
  await BlobUtil.fs.writeFile(path, data, encoding);
  return { url: `file://${path}`, type };
}

/** Resolves to false if the user dismissed the sheet. */
export async function openShareSheet(
  item: SharedFile | { message: string },
): Promise<boolean> {
  const { success } = await Share.open({ ...item, failOnCancel: false });
  return success;
}
