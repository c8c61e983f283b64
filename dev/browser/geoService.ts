import cityFileUrl from '../../assets/data/cities.tsv?url';
import { createOfflineGeoService } from '../../src/places/offlineGeoService';
import type { GeoService } from '../../src/services/geoService';

export function createBrowserGeoService(): GeoService {
  return createOfflineGeoService(async () => (await fetch(cityFileUrl)).text());
}
