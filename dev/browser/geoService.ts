// SCAFFOLD
import type { GeoService } from '../../src/services/geoService';

export function createBrowserGeoService(): GeoService {
  return {} as GeoService;
}
