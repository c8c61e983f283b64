import type { Language } from '../i18n/language';
import type { City, Coordinates } from '../services/geoService';
import { mapLanguages } from './cityName';

/** Fields stay as the file has them until a search needs them, to keep loading fast. */
interface NamedRecord {
  /** `tr|en|de`, or one name for all languages. */
  names: string;
}

export interface CountryRecord extends NamedRecord {
  code: string;
  keys: string[];
}

/** A region that spans several time zones has one record for each. */
export interface RegionRecord extends NamedRecord {
  country: CountryRecord;
  timeZone: string;
  keys: string[];
}

export interface CityRecord extends NamedRecord, Coordinates {
  region: RegionRecord;
  log10Population: number;
}

/** Sovereignty over these regions is disputed, so their cities show no country. */
const UNLABELLED_REGIONS = new Set(['Jerusalem', 'Judea and Samaria Area']);

export function parseNames({ names }: NamedRecord): Record<Language, string> {
  const [tr, en = tr, de = tr] = names.split('|');
  return { tr, en, de };
}

export function toCity(record: CityRecord, language: Language): City {
  const { lat, lng, region } = record;
  const names = parseNames(record);
  const regionNames = parseNames(region);
  const areaNames = UNLABELLED_REGIONS.has(regionNames.en)
    ? []
    : [regionNames, parseNames(region.country)];
  return {
    id: `${names.en}:${lat}:${lng}`,
    name: names[language],
    names,
    areaLabels: mapLanguages(labelLanguage =>
      areaNames
        .map(areaName => areaName[labelLanguage])
        .filter(Boolean)
        .join(', '),
    ),
    country: region.country.code,
    lat,
    lng,
    timeZone: region.timeZone,
    source: 'search',
  };
}
