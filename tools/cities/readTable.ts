import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the fields of each row of a file in tables/, without the header row. */
export function readTable(fileName: string): string[][] {
  return readFileSync(path.join(__dirname, 'tables', fileName), 'utf8')
    .trimEnd()
    .split(/\r?\n/)
    .slice(1)
    .map(row => row.split('\t'));
}
