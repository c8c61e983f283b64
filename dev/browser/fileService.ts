import type { FileService } from '../../src/services/fileService';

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
  const objectUrls: string[] = [];
  return {
    async shareTextFile({ fileName, mimeType, chunks }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([...chunks], { type: mimeType }),
      );
      link.download = fileName;
      link.click();
      objectUrls.push(link.href);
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
      objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
    },
  };
}
