import type { Language } from '../i18n/language';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface City extends Coordinates {
  id: string;
  /** In the language of the search. To display a city, use `getCityName`. */
  name: string;
  names?: Record<Language, string>;
  /** Region and country, as in "Bavaria, Germany". */
  areaLabels?: Record<Language, string>;
  /** ISO 3166-1 alpha-2 code; empty for a GPS fix far from every listed town. */
  country: string;
  /** IANA zone name. */
  timeZone: string;
  /** True if the zone lookup failed, so that `timeZone` is the device's. */
  isTimeZoneFallback?: boolean;
  source: 'gps' | 'search';
}

export interface NearbyCity {
  city: City;
  distanceKm: number;
  population: number;
}

export interface CityList {
  /** Returns the matching cities, best first. */
  search(query: string, language: Language): City[];
  /** Returns the cities within `radiusKm` of `center`, nearest first. */
  findNearby(center: Coordinates, radiusKm: number): NearbyCity[];
}

export interface GeoService {
  /** Resolves to the matching cities, best first. */
  searchCity(query: string, language: Language): Promise<City[]>;
  timeZoneFor(lat: number, lng: number): Promise<string>;
  /** The bundled list, which answers when `searchCity` does not. It is read once. */
  loadCityList(): Promise<CityList>;
}
