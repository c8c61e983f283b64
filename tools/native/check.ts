import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { generateAssets } from '../assets/generateAssets';
import {
  findAndroidManifestFaults,
  findAndroidPermissionFaults,
} from './androidManifest';
import { findAndroidResourceFaults } from './androidResources';
import { findBackupFaults } from './backupRules';
import { findCodegenFaults } from './codegen';
import { readText } from './files';
import { findIosResourceFaults } from './iosResources';
import { buildFixtureJson, FIXTURE_PATH } from './snapshotFixture';
import { findSwiftDecodingFaults, findSwiftSyntaxFaults } from './swift';
import { findXcodeProjectFaults } from './xcodeProject';

function isCurrent(path: string, expected: string | Buffer): boolean {
  // A PNG's bytes can differ between CPU architectures, so only its presence counts.
  return (
    existsSync(path) &&
    (path.endsWith('.png') || readFileSync(path).equals(Buffer.from(expected)))
  );
}

function findAssetFaults(): string[] {
  return Object.entries(generateAssets())
    .filter(([path, contents]) => !isCurrent(path, contents))
    .map(([path]) => `${path} is outdated; run "npm run build:assets"`);
}

function findFixtureFaults(): string[] {
  return readText(FIXTURE_PATH) === buildFixtureJson()
    ? []
    : [
        `${FIXTURE_PATH} is outdated; run "npm run check:native -- --update-fixture"`,
      ];
}

const CHECKS: Record<string, () => string[]> = {
  'Generated assets': findAssetFaults,
  'Android resources': findAndroidResourceFaults,
  'Android manifest': findAndroidManifestFaults,
  'Android permissions': findAndroidPermissionFaults,
  'Xcode project': findXcodeProjectFaults,
  'iOS resources': findIosResourceFaults,
  'Swift syntax': findSwiftSyntaxFaults,
  'Backup rules': findBackupFaults,
  'Snapshot fixture': findFixtureFaults,
  'Swift snapshot types': findSwiftDecodingFaults,
  Codegen: findCodegenFaults,
};

const { values } = parseArgs({
  options: { 'update-fixture': { type: 'boolean' } },
});
if (values['update-fixture']) {
  writeFileSync(FIXTURE_PATH, buildFixtureJson());
}

for (const [name, findFaults] of Object.entries(CHECKS)) {
  const faults = findFaults();
  console.log(`${faults.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const fault of faults) {
    console.log(`     ${fault}`);
    process.exitCode = 1;
  }
}
