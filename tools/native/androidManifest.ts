import { existsSync } from 'node:fs';
import { dependencies, version } from '../../package.json';
import { LINK_PREFIX } from '../../src/services/links';
import { ANDROID_SOURCES } from './androidResources';
import {
  findMissing,
  listAttributes,
  listElements,
  listFiles,
  listMatches,
  readText,
  readXml,
} from './files';

export const MANIFEST_PATH = `${ANDROID_SOURCES}/AndroidManifest.xml`;
const PERMISSIONS_PAGE = 'docs/phone-builds.md';

function listKotlinClasses(): string[] {
  return listFiles(ANDROID_SOURCES, /\.kt$/).flatMap(path => {
    const source = readText(path);
    const [packageName] = listMatches(source, /^package (.+)$/gm);
    return listMatches(source, /^class (\w+)/gm).map(
      name => `${packageName}.${name}`,
    );
  });
}

/** Covers the npm packages' own manifests, not those of their Maven dependencies. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path))
    .flatMap(path =>
      listAttributes(readXml(path), 'uses-permission', 'android:name'),
    );
}

export function findAndroidPermissionFaults(): string[] {
  const manifest = readXml(MANIFEST_PATH);
  const requested = listElements(manifest, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') !== 'remove')
    .map(
      element => element.getAttribute('android:name')?.split('.').at(-1) ?? '',
    );
  const documented = listMatches(
    readText(PERMISSIONS_PAGE),
    /^\| `([A-Z_]+)` +\|/gm,
  );
  return [
    ...findMissing(
      requested,
      documented,
      `${PERMISSIONS_PAGE} gives no use for a permission`,
    ),
    ...findMissing(
      documented,
      requested,
      `${MANIFEST_PATH} lacks a documented permission`,
    ),
    ...findMissing(
      listLibraryPermissions(),
      listAttributes(manifest, 'uses-permission', 'android:name'),
      `${MANIFEST_PATH} neither requests nor removes a library's permission`,
    ),
  ];
}

export function findAndroidManifestFaults(): string[] {
  const manifest = readXml(MANIFEST_PATH);
  const componentClasses = ['application', 'activity', 'receiver']
    .flatMap(tagName => listAttributes(manifest, tagName, 'android:name'))
    .map(name => `app.ferah${name}`);
  const linkPrefixes = listAttributes(manifest, 'data', 'android:scheme').map(
    scheme => `${scheme}://`,
  );
  const versions = listMatches(
    readText('android/app/build.gradle'),
    /versionName "(.+)"/g,
  );
  return [
    ...findMissing(
      componentClasses,
      listKotlinClasses(),
      `${MANIFEST_PATH} names an undefined class`,
    ),
    ...findMissing(
      [LINK_PREFIX],
      linkPrefixes,
      `${MANIFEST_PATH} lacks the link scheme`,
    ),
    ...findMissing(
      [version],
      versions,
      'versionName differs from package.json',
    ),
  ];
}
