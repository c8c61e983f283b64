import type { City } from '../services/geoService';
import { selectLanguage, selectSettings } from '../settings/selectors';
import { selectDeviceTimeZone } from '../state/deviceSlice';
import type { RootState } from '../state/types';
import { selectDocument } from '../storage/selectors';
import { isTimeZoneSupported } from '../time/timeZone';
import { getCityName } from './cityName';
import { placesDocument } from './tables';

export function selectCity(state: RootState): City | null {
  return selectDocument(state, placesDocument).city;
}

/** In the interface's language; empty without a city. */
export function selectCityName(state: RootState): string {
  const city = selectCity(state);
  return city ? getCityName(city, selectLanguage(state)) : '';
}

export function selectIsOnboarded(state: RootState): boolean {
  return selectSettings(state).installId !== null && selectCity(state) !== null;
}

export function selectRecentCities(state: RootState): City[] {
  return selectDocument(state, placesDocument).recentCities;
}

export function selectDeclinedMethods(state: RootState): string[] {
  return selectDocument(state, placesDocument).declinedMethods;
}

/** True if times show in the device's zone because the city's is unknown. */
export function selectIsTimeZoneFallback(state: RootState): boolean {
  const city = selectCity(state);
  return (
    city !== null &&
    (city.isTimeZoneFallback === true || !isTimeZoneSupported(city.timeZone))
  );
}

function selectConfirmedDeviceTimeZone(state: RootState): string | null {
  return selectDocument(state, placesDocument).confirmedDeviceTimeZone;
}

/** Compares zone names, not offsets: Istanbul and Makkah share an offset but not their times. */
export function selectHasDeviceChangedTimeZone(state: RootState): boolean {
  const city = selectCity(state);
  const deviceTimeZone = selectDeviceTimeZone(state);
  return (
    city !== null &&
    deviceTimeZone !== city.timeZone &&
    deviceTimeZone !== selectConfirmedDeviceTimeZone(state)
  );
}

/** True if the device is back in the city's zone after the user kept the city elsewhere. */
export function selectIsTimeZoneConfirmationStale(state: RootState): boolean {
  const confirmedTimeZone = selectConfirmedDeviceTimeZone(state);
  const deviceTimeZone = selectDeviceTimeZone(state);
  return (
    confirmedTimeZone !== null &&
    confirmedTimeZone !== deviceTimeZone &&
    deviceTimeZone === selectCity(state)?.timeZone
  );
}
