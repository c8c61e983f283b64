import type { City } from '../services/geoService';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../state/types';
import { selectDocument } from '../storage/selectors';
import { placesDocument } from './tables';

export function selectCity(state: RootState): City | null {
  return selectDocument(state, placesDocument).city;
}

export function selectIsOnboarded(state: RootState): boolean {
  return selectSettings(state).installId !== null && selectCity(state) !== null;
}
