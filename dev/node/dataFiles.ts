import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ContentBundle } from '../../src/library/bundleSchema';
import type { DataFileName, DataFiles } from '../../src/services/dataFiles';

export const DATA_FILE_PATHS = {
  'bundle.json': path.join(__dirname, '../../content/bundle.json'),
  'cities.tsv': path.join(__dirname, '../../assets/data/cities.tsv'),
};

function readDataFile(fileName: DataFileName): string {
  return readFileSync(DATA_FILE_PATHS[fileName], 'utf8');
}

export const nodeDataFiles: DataFiles = {
  readText: async fileName => readDataFile(fileName),
};

/** For tests and tools, which call the rules without a store. */
export const BUILT_IN_BUNDLE: ContentBundle = JSON.parse(
  readDataFile('bundle.json'),
);
