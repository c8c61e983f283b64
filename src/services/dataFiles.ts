export type DataFileName = 'bundle.json' | 'cities.tsv';

/** The read-only files that ship beside the bytecode. */
export interface DataFiles {
  readText(fileName: DataFileName): Promise<string>;
}
