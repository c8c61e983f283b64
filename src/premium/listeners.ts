// SCAFFOLD
import type { StartListening } from '../state/types';

export function registerPremiumListeners(
  _startListening: StartListening,
): void {}
