// SCAFFOLD
import type { Notifier } from '../src/services/notifier';

export const notifier = {} as Notifier;
