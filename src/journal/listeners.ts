// SCAFFOLD
import type { StartListening } from '../state/types';

export function registerJournalListeners(
  _startListening: StartListening,
): void {}
