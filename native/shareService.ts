// SCAFFOLD
import type { ShareService } from '../src/services/shareService';

export const shareService = {} as ShareService;
