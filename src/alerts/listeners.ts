// SCAFFOLD
import type { StartListening } from '../state/types';

export function registerAlertListeners(_startListening: StartListening): void {}
