import type { Language } from '../i18n/language';

export interface City {
  id: string;
  name: string;
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  lat: number;
  lng: number;
  /** IANA zone name. */
  timeZone: string;
  source: 'gps' | 'search';
}

export interface GeoService {
  searchCity(query: string, language: Language): Promise<City[]>;
  timeZoneFor(lat: number, lng: number): Promise<string>;
}
