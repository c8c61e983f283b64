import { buildReleaseBundle } from './buildBundle';

const FORBIDDEN_PATH = /^(dev|test|e2e|tools|node_modules\/react-native-web)\//;

for (const platform of ['android', 'ios'] as const) {
  const { bytecodeBytes, sourcePaths } = buildReleaseBundle(platform);
  // Without this, a change in the map's path format would pass unnoticed.
  if (!sourcePaths.includes('src/App.tsx')) {
    throw new Error(`${platform}: the source map does not list src/App.tsx`);
  }
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_PATH.test(sourcePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `${platform}: the release bundle contains ${forbiddenPaths.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${(bytecodeBytes / 1e6).toFixed(2)} MB of bytecode, ${sourcePaths.length} modules, none from dev/ or test/`,
  );
}
