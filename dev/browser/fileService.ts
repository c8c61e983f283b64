// SCAFFOLD
import type { FileService } from '../../src/services/fileService';

export function createBrowserFileService(): FileService {
  return {} as FileService;
}
