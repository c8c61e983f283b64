// SCAFFOLD
import type { StartListening } from '../state/types';

export function registerWidgetListeners(
  _startListening: StartListening,
): void {}
