import type { City } from '../services/geoService';
import { selectLanguage, selectSettings } from '../settings/selectors';
import type { RootState } from '../state/types';
import { selectDocument } from '../storage/selectors';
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
