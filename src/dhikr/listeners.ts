import { selectIsForeground } from '../state/deviceSlice';
import type { StartListening } from '../state/types';
import { storeCounts } from './counter';

export function registerDhikrListeners(startListening: StartListening): void {
  // Retries a failed write before the app can be killed, and after the user may have freed space.
  startListening({
    predicate: (_, state, previousState) =>
      selectIsForeground(state) !== selectIsForeground(previousState),
    effect: (_, { dispatch }) => dispatch(storeCounts()),
  });
}
