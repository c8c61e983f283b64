// SCAFFOLD
import type { Compass } from '../../src/services/compass';
import type { StandInContext } from './context';

export function createCompassStandIn(_context: StandInContext): Compass {
  return {} as Compass;
}
