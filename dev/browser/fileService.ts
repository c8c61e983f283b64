import type { FileService } from '../../src/services/fileService';
import { downloadFile } from './downloadFile';

function pickFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** A download stands in for the share sheet. */
export function createBrowserFileService(): FileService {
  return {
    async shareTextFile({ fileName, mimeType, chunks }) {
      downloadFile(new Blob([...chunks], { type: mimeType }), fileName);
      return true;
    },
    async pickTextFile(maxBytes) {
      const file = await pickFile();
      if (!file) {
        return { status: 'cancelled' };
      }
      return file.size > maxBytes
        ? { status: 'tooLarge' }
        : { status: 'read', text: await file.text() };
    },
    async deleteTemporaryFiles() {
      // The browser keeps no copy of a downloaded or picked file.
    },
  };
}
