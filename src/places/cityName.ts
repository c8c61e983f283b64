import type { Language } from '../i18n/language';
import type { City } from '../services/geoService';

export function getCityName(city: City, language: Language): string {
  return city.names?.[language] ?? city.name;
}
