import type { City } from '../services/geoService';
import type {
  LocationFailure,
  LocationResult,
  LocationService,
} from '../services/locationService';
import { selectDeviceTimeZone } from '../state/deviceSlice';
import type { AppThunk } from '../state/types';
import { SECOND_MS } from '../time/units';
import { withTimeout } from '../time/withTimeout';
import { NEARBY_RADIUS_KM, resolveFix } from './resolveFix';

const FIX_TIMEOUT_MS = 12 * SECOND_MS;
const TIME_ZONE_TIMEOUT_MS = 3 * SECOND_MS;

/** Admits iOS's approximate location, which can be 20 km off. */
const MAX_ACCURACY_KM = 25;

export type LocateFailure = LocationFailure | 'imprecise';

type LocateResult = { city: City } | { failure: LocateFailure };

async function requestFix(location: LocationService): Promise<LocationResult> {
  try {
    const permission = await location.requestPermission();
    if (permission !== 'granted') {
      return { failure: permission };
    }
    // On Android, the library's own timer does not cover its calls to Play services.
    return await withTimeout(
      location.getCurrentFix(FIX_TIMEOUT_MS),
      FIX_TIMEOUT_MS,
    );
  } catch {
    return { failure: 'unavailable' };
  }
}

/** Finds the city at the device's position without storing it. Never rejects. */
export function locateCity(): AppThunk<Promise<LocateResult>> {
  return async (_, getState, { services: { geo, location } }) => {
    const result = await requestFix(location);
    if ('failure' in result) {
      return result;
    }
    const { fix } = result;
    if (fix.accuracyKm > MAX_ACCURACY_KM) {
      return { failure: 'imprecise' };
    }
    const cityList = await geo.loadCityList().catch(() => undefined);
    const timeZone = await withTimeout(
      geo.timeZoneFor(fix.lat, fix.lng),
      TIME_ZONE_TIMEOUT_MS,
    ).catch(() => undefined);
    return {
      city: {
        ...resolveFix(fix, cityList?.findNearby(fix, NEARBY_RADIUS_KM) ?? []),
        timeZone: timeZone ?? selectDeviceTimeZone(getState()),
        isTimeZoneFallback: timeZone === undefined,
      },
    };
  };
}
