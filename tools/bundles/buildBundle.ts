import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'out/bundles';

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

export interface ReleaseBundle {
  /** Without debug info, which goes to a separate source map as in a store build. */
  bytecodeBytes: number;
  /** Every bundled module, relative to the project root. */
  sourcePaths: string[];
}

/** Builds the Metro release bundle of index.js and compiles it with Hermes. */
export function buildReleaseBundle(platform: 'android' | 'ios'): ReleaseBundle {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) {
    throw new Error(`Unsupported host platform "${process.platform}"`);
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const scriptPath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const sourceMapPath = `${scriptPath}.map`;

  execFileSync('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode do not minify for Hermes either.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  execFileSync(`node_modules/hermes-compiler/hermesc/${compiler}`, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    scriptPath,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    bytecodeBytes: statSync(bytecodePath).size,
    sourcePaths: sourceMap.sources.map(source => path.relative('.', source)),
  };
}
