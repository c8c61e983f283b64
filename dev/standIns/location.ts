// SCAFFOLD
import type { LocationService } from '../../src/services/locationService';
import type { StandInContext } from './context';

export function createLocationStandIn(
  _context: StandInContext,
): LocationService {
  return {} as LocationService;
}
