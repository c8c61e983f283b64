import type { CityRecord, CountryRecord, RegionRecord } from './cityRecord';

export const COUNTRY_ROW_TAG = '#country';
export const REGION_ROW_TAG = '#region';

const ROWS_PER_BATCH = 1000;
const BUCKET_PREFIX_LENGTH = 2;

/** A one-letter query matches only cities of 100,000 people or more. */
const SINGLE_LETTER_MIN_LOG10_POPULATION = 5;

export interface IndexEntry {
  key: string;
  isAlias: boolean;
  record: CityRecord;
}

export interface CityIndex {
  countries: CountryRecord[];
  regions: RegionRecord[];
  cities: CityRecord[];
  entriesByPrefix: Map<string, IndexEntry[]>;
}

function addToBucket(
  { entriesByPrefix }: CityIndex,
  prefix: string,
  entry: IndexEntry,
): void {
  const bucket = entriesByPrefix.get(prefix);
  if (bucket) {
    bucket.push(entry);
  } else {
    entriesByPrefix.set(prefix, [entry]);
  }
}

function addCity(index: CityIndex, fields: string[]): void {
  const [names, lat, lng, log10Population, nameKeys, aliasKeys] = fields;
  const record = {
    names,
    lat: Number(lat),
    lng: Number(lng),
    log10Population: Number(log10Population),
    region: index.regions[index.regions.length - 1],
  };
  index.cities.push(record);
  for (const key of nameKeys ? nameKeys.split(' ') : [names.toLowerCase()]) {
    const entry = { key, isAlias: false, record };
    addToBucket(index, key.slice(0, BUCKET_PREFIX_LENGTH), entry);
    if (record.log10Population >= SINGLE_LETTER_MIN_LOG10_POPULATION) {
      addToBucket(index, key[0], entry);
    }
  }
  for (const key of aliasKeys?.split(' ') ?? []) {
    const entry = { key, isAlias: true, record };
    addToBucket(index, key.slice(0, BUCKET_PREFIX_LENGTH), entry);
  }
}

function addRow(index: CityIndex, fields: string[]): void {
  if (fields[0] === COUNTRY_ROW_TAG) {
    const [, code, names, keys] = fields;
    index.countries.push({ code, names, keys: keys.split(' ') });
  } else if (fields[0] === REGION_ROW_TAG) {
    const [, timeZone, names = '', keys = ''] = fields;
    const country = index.countries[index.countries.length - 1];
    index.regions.push({ country, timeZone, names, keys: keys.split(' ') });
  } else {
    addCity(index, fields);
  }
}

/** Parses cities.tsv (see docs/places.md) in batches, so that input is handled in between. */
export async function buildCityIndex(fileText: string): Promise<CityIndex> {
  const firstRowOffset = fileText.indexOf(COUNTRY_ROW_TAG);
  if (firstRowOffset === -1) {
    throw new Error(`fileText has no "${COUNTRY_ROW_TAG}" row`);
  }
  const rows = fileText.slice(firstRowOffset).trimEnd().split('\n');
  const index: CityIndex = {
    countries: [],
    regions: [],
    cities: [],
    entriesByPrefix: new Map(),
  };
  for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    rows
      .slice(start, start + ROWS_PER_BATCH)
      .forEach(row => addRow(index, row.trimEnd().split('\t')));
  }
  return index;
}

export function findEntriesByPrefix(
  { entriesByPrefix }: CityIndex,
  prefix: string,
): IndexEntry[] {
  const bucket = entriesByPrefix.get(prefix.slice(0, BUCKET_PREFIX_LENGTH));
  return bucket?.filter(entry => entry.key.startsWith(prefix)) ?? [];
}
