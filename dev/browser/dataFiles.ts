import cityFileUrl from '../../assets/data/cities.tsv?url';
import bundleUrl from '../../content/bundle.json?url';
import type { DataFiles } from '../../src/services/dataFiles';

const FILE_URLS = { 'bundle.json': bundleUrl, 'cities.tsv': cityFileUrl };

export const browserDataFiles: DataFiles = {
  readText: async fileName => (await fetch(FILE_URLS[fileName])).text(),
};
