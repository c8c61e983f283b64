// SCAFFOLD
import type { GeoService } from '../../src/services/geoService';
import type { StandInContext } from './context';

export function createGeoStandIn(
  _context: StandInContext,
  _geo: GeoService,
): GeoService {
  return {} as GeoService;
}
