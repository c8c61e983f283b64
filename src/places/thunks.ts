import type { City } from '../services/geoService';
import { selectLanguage } from '../settings/selectors';
import { selectDeviceTimeZone } from '../state/deviceSlice';
import type { AppThunk } from '../state/types';
import { updateDocument, type WriteThunk } from '../storage/write';
import { withTimeout } from '../time/withTimeout';
import { placesDocument } from './tables';

const MAX_RECENT_CITY_COUNT = 5;
const SEARCH_TIMEOUT_MS = 250;

export function setCity(city: City): WriteThunk {
  return (dispatch, getState) =>
    dispatch(
      updateDocument(placesDocument, stored => ({
        city,
        recentCities: [
          ...(stored.city ? [stored.city] : []),
          ...stored.recentCities,
        ]
          .filter(recentCity => recentCity.id !== city.id)
          .slice(0, MAX_RECENT_CITY_COUNT),
        confirmedDeviceTimeZone: selectDeviceTimeZone(getState()),
      })),
    );
}

/** Hides the offer to change the city until the device's zone changes again. */
export function confirmDeviceTimeZone(): WriteThunk {
  return (dispatch, getState) =>
    dispatch(
      updateDocument(placesDocument, {
        confirmedDeviceTimeZone: selectDeviceTimeZone(getState()),
      }),
    );
}

export function declineMethod(method: string): WriteThunk {
  return updateDocument(placesDocument, ({ declinedMethods }) => ({
    declinedMethods: [...new Set([...declinedMethods, method])],
  }));
}

/** Starts reading the bundled list, so that it is ready by the first keystroke. */
export function preloadCityList(): AppThunk {
  return (_dispatch, _getState, { services }) => {
    // The next search retries the read and reports its failure.
    services.geo.loadCityList().catch(() => undefined);
  };
}

/** Rejects only if the bundled list cannot be read either. */
export function searchCities(query: string): AppThunk<Promise<City[]>> {
  return async (_, getState, { services: { geo } }) => {
    const language = selectLanguage(getState());
    try {
      return await withTimeout(
        geo.searchCity(query, language),
        SEARCH_TIMEOUT_MS,
      );
    } catch {
      return (await geo.loadCityList()).search(query, language);
    }
  };
}
