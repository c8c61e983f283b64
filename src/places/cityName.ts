import type { Language } from '../i18n/language';
import type { City } from '../services/geoService';

export function getCityName(city: City, language: Language): string {
  return city.names?.[language] ?? city.name;
}

export function mapLanguages(
  getText: (language: Language) => string,
): Record<Language, string> {
  return { tr: getText('tr'), en: getText('en'), de: getText('de') };
}
