import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createOfflineGeoService } from '../../src/places/offlineGeoService';

export const CITY_FILE_PATH = path.join(
  __dirname,
  '../../assets/data/cities.tsv',
);

/** The release GeoService on Node's file system, for tools and tests. */
export const nodeGeoService = createOfflineGeoService(() =>
  readFile(CITY_FILE_PATH, 'utf8'),
);
