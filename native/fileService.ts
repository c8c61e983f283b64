import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileService, PickResult } from '../src/services/fileService';
import {
  deleteSharedFiles,
  openShareSheet,
  writeSharedFile,
} from './shareSheet';

/** A fixed path, so that a copy left by a killed process can be found and deleted. */
const PICKED_FILE_PATH = `${BlobUtil.fs.dirs.CacheDir}/picked-file`;

function getFilePath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.replace('file://', ''));
}

async function deleteFile(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

async function pickDocument(): Promise<DocumentPickerResponse | undefined> {
  try {
    // Mail and cloud apps label JSON as text/plain or application/octet-stream.
    const [document] = await pick({ mode: 'import', type: types.allFiles });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return undefined;
    }
    throw error;
  }
}

/** On Android, `uri` is a content URI, possibly of a file that is not downloaded yet. */
async function copyToPickedFilePath(uri: string): Promise<void> {
  await deleteFile(PICKED_FILE_PATH);
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  await BlobUtil.fs.mv(getFilePath(copy.localUri), PICKED_FILE_PATH);
}

async function readPickedFile(maxBytes: number): Promise<PickResult> {
  // A document provider need not report a size, so the copy is measured too.
  const { size } = await BlobUtil.fs.stat(PICKED_FILE_PATH);
  if (size > maxBytes) {
    return { status: 'tooLarge' };
  }
  const text: unknown = await BlobUtil.fs.readFile(PICKED_FILE_PATH, 'utf8');
  // iOS resolves without a value if the bytes are not UTF-8.
  return typeof text === 'string'
    ? { status: 'read', text }
    : { status: 'notText' };
}

export const fileService: FileService = {
  async shareTextFile({ fileName, mimeType, chunks }) {
    const file = await writeSharedFile({
      fileName,
      type: mimeType,
      data: '',
      encoding: 'utf8',
    });
    const path = getFilePath(file.url);
    let isShared = false;
    try {
      for (const chunk of chunks) {
        await BlobUtil.fs.appendFile(path, chunk, 'utf8');
      }
      isShared = await openShareSheet(file);
      return isShared;
    } finally {
      // The chosen Android app reads the file later; shareSheet deletes it on expiry.
      const isInUse = isShared && Platform.OS === 'android';
      if (!isInUse) {
        await deleteFile(path);
      }
    }
  },

  async pickTextFile(maxBytes) {
    const document = await pickDocument();
    if (!document) {
      return { status: 'cancelled' };
    }
    // iOS has already made a copy, which must pass through the deletion below.
    if (Platform.OS === 'android' && (document.size ?? 0) > maxBytes) {
      return { status: 'tooLarge' };
    }
    try {
      await copyToPickedFilePath(document.uri);
      return await readPickedFile(maxBytes);
    } finally {
      await deleteFile(PICKED_FILE_PATH);
    }
  },

  async deleteTemporaryFiles() {
    // A file's age is negative if the clock was set back after it was written.
    await deleteSharedFiles(-Infinity);
    await deleteFile(PICKED_FILE_PATH);
  },
};
