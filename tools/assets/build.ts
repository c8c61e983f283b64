import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { generateAssets } from './generateAssets';

const files = Object.entries(generateAssets());
for (const [path, contents] of files) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, contents);
}
console.log(`Wrote ${files.length} files.`);
