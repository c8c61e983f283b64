// SCAFFOLD
import type { FileService } from '../src/services/fileService';

export const fileService = {} as FileService;
