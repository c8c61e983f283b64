// SCAFFOLD
import type { AdSlot } from '../../src/services/adSlot';
import type { StandInContext } from './context';

export function createAdSlotStandIn(_context: StandInContext): AdSlot {
  return {} as AdSlot;
}
