import type { Clock } from '../../src/services/clock';
import type { ControlRegistry } from '../controls';

export interface StandInContext {
  controls: ControlRegistry;
  clock: Clock;
}
