// SCAFFOLD
import type { Notifier } from '../../src/services/notifier';
import type { StandInContext } from './context';

export function createNotifierStandIn(_context: StandInContext): Notifier {
  return { subscribeToTaps: () => () => {} };
}
