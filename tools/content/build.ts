import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { MAX_BUNDLE_BYTES } from '../../src/library/bundleSchema';
import { buildBundle } from './buildBundle';
import { ContentError } from './contentError';
import { readSourceFiles } from './sourceFiles';

const { values: options } = parseArgs({
  options: {
    check: { type: 'boolean', default: false },
    directory: { type: 'string', default: 'content' },
  },
});
const bundlePath = path.join(options.directory, 'bundle.json');

function isBundleCurrent(expectedJson: string): boolean {
  return (
    existsSync(bundlePath) &&
    readFileSync(bundlePath, 'utf8').replaceAll('\r\n', '\n') === expectedJson
  );
}

function runBuild(): void {
  const bundle = buildBundle(readSourceFiles(options.directory));
  const json = `${JSON.stringify(bundle, null, 1)}\n`;
  const byteCount = Buffer.byteLength(json);
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new ContentError(
      `bundle.json: has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
  if (!options.check) {
    writeFileSync(bundlePath, json);
  } else if (!isBundleCurrent(json)) {
    throw new ContentError(
      'bundle.json: is stale; run "npm run build:content" and commit the result',
    );
  }
  console.log(
    `${bundlePath}: version ${bundle.version}, ${bundle.texts.length} texts, ${bundle.supplications.length} supplications, ${bundle.programs.length} programs, ${byteCount} bytes`,
  );
}

try {
  runBuild();
} catch (error) {
  if (!(error instanceof ContentError)) {
    throw error;
  }
  error.messages.forEach(message =>
    console.error(`${options.directory}/${message}`),
  );
  process.exitCode = 1;
}
