import type { GeoService } from '../../src/services/geoService';
import type { StandInContext } from './context';

/** Longer than the app's timeouts for both lookups. */
const SLOW_RESPONSE_MS = 20_000;

export interface GeoState {
  condition: 'working' | 'slow' | 'failing';
}

/** Independent of the `network` control, because the release service works offline. */
export function createGeoStandIn(
  { controls }: StandInContext,
  geo: GeoService,
): GeoService {
  const control = controls.create<GeoState>('geo', { condition: 'working' });

  async function simulateCondition(): Promise<void> {
    const { condition } = control.get();
    if (condition === 'failing') {
      throw new Error('Lookup failed: geo condition is "failing"');
    }
    if (condition === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  return {
    loadCityList: () => geo.loadCityList(),
    async searchCity(query, language) {
      await simulateCondition();
      return geo.searchCity(query, language);
    },
    async timeZoneFor(lat, lng) {
      await simulateCondition();
      return geo.timeZoneFor(lat, lng);
    },
  };
}
