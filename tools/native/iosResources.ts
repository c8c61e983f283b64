import { basename, dirname, parse as parsePath } from 'node:path';
import { parse } from 'plist';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/i18n/language';
import { LINK_PREFIX } from '../../src/services/links';
import {
  findMissing,
  listFiles,
  listMatches,
  readText,
  readXml,
} from './files';
import {
  listIosFiles,
  listTargetFiles,
  TARGET_NAMES,
  type TargetName,
} from './xcodeProject';

/** Values that a library requires in an array of the app's Info.plist. */
const REQUIRED_VALUES = {
  BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  LSApplicationQueriesSchemes: ['instagram-stories', 'whatsapp'],
  UIBackgroundModes: ['fetch'],
};

/** iOS terminates the app or denies the request if one of these is absent. */
const REQUIRED_USAGE_KEYS = [
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];

function readPlist<Contents = Partial<Record<string, string[]>>>(
  path: string,
): Contents {
  return parse(readText(path)) as Contents;
}

function findTranslationFaults(
  target: TargetName,
  fileName: string,
  keys: string[],
): string[] {
  return LANGUAGES.flatMap(language => {
    const path = `ios/${target}/${language}.lproj/${fileName}`;
    return findMissing(
      keys,
      listMatches(readText(path), /^"(\w+)" = "[^"]+";$/gm),
      `${path} lacks a string`,
    );
  });
}

function readSources(target: TargetName): string {
  return listFiles(`ios/${target}`, /\.(swift|storyboard)$/)
    .map(readText)
    .join('\n');
}

function findTargetFaults(target: TargetName): string[] {
  const sources = readSources(target);
  const fonts = readPlist(`ios/${target}/Info.plist`).UIAppFonts ?? [];
  const bundledFonts = listTargetFiles(target, 'Resources')
    .filter(path => path.endsWith('.ttf'))
    .map(path => basename(path));
  const usedFonts = listMatches(sources, /\.custom\("([\w-]+)"/g).map(
    name => `${name}.ttf`,
  );
  const assetNames = listFiles(`ios/${target}`, /Contents\.json$/).map(
    path => parsePath(dirname(path)).name,
  );
  const usedAssetNames = listMatches(
    sources,
    /(?:Color\(|named: |image=|<namedColor name=)"([\w-]+)"/g,
  );
  const entitlements = readPlist(`ios/${target}/${target}.entitlements`);
  return [
    ...findMissing(
      listMatches(
        readText(`ios/${target}/Info.plist`),
        /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
      ),
      listMatches(sources, /\bclass (\w+)/g),
      `Info.plist of ${target} names a missing class`,
    ),
    ...findMissing(
      fonts,
      bundledFonts,
      `Target ${target} does not bundle a font of UIAppFonts`,
    ),
    ...findMissing(
      [...bundledFonts, ...usedFonts],
      fonts,
      `UIAppFonts of ${target} lacks`,
    ),
    ...findMissing(
      usedAssetNames,
      assetNames,
      `The asset catalog of ${target} lacks`,
    ),
    ...findMissing(
      listMatches(
        readText('ios/Shared/SnapshotFile.swift'),
        /"(group\.[\w.]+)"/g,
      ),
      entitlements['com.apple.security.application-groups'] ?? [],
      `${target}.entitlements lacks the App Group`,
    ),
  ];
}

function findAppInfoFaults(): string[] {
  const path = 'ios/Ferah/Info.plist';
  const info = readPlist(path);
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  const linkPrefixes = readPlist<{
    CFBundleURLTypes: { CFBundleURLSchemes: string[] }[];
  }>(path)
    .CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)
    .map(scheme => `${scheme}://`);
  return [
    ...Object.entries(REQUIRED_VALUES).flatMap(([key, values]) =>
      findMissing(values, info[key] ?? [], `${key} lacks`),
    ),
    ...findMissing(
      [LINK_PREFIX],
      linkPrefixes,
      `${path} lacks the link scheme`,
    ),
    ...findMissing(REQUIRED_USAGE_KEYS, usageKeys, `${path} lacks`),
    ...findTranslationFaults('Ferah', 'InfoPlist.strings', usageKeys),
  ];
}

export function findIosResourceFaults(): string[] {
  listIosFiles(/\.(plist|entitlements|xcprivacy|storyboard)$/).forEach(readXml);
  const widgetStringKeys = listMatches(
    readSources('FerahWidgets'),
    /"(widget_\w+)"/g,
  );
  const versions = listMatches(
    readText('ios/Shared/Project.xcconfig'),
    /^MARKETING_VERSION = (.+)$/gm,
  );
  return [
    ...TARGET_NAMES.flatMap(findTargetFaults),
    ...findAppInfoFaults(),
    ...findTranslationFaults(
      'FerahWidgets',
      'Localizable.strings',
      widgetStringKeys,
    ),
    ...findMissing(
      [version],
      versions,
      'MARKETING_VERSION differs from package.json',
    ),
  ];
}
