// SCAFFOLD
import type { StartListening } from '../state/types';

export function registerLibraryListeners(
  _startListening: StartListening,
): void {}
