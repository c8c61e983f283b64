import { basename, dirname, parse } from 'node:path';
import { LANGUAGES } from '../../src/i18n/language';
import {
  findMissing,
  listElements,
  listFiles,
  listMatches,
  readText,
  readXml,
} from './files';

export const ANDROID_SOURCES = 'android/app/src/main';
export const ANDROID_RESOURCES = `${ANDROID_SOURCES}/res`;

/** A launcher refuses to inflate most other views. */
const REMOTE_VIEW_TAGS = [
  'Chronometer',
  'FrameLayout',
  'ImageView',
  'LinearLayout',
  'TextView',
];

/** Returns the resources that the file at `path` defines, as `type/name`. */
function listDefinitions(path: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  if (type === 'values') {
    return listElements(readXml(path), '*').map(
      element => `${element.tagName}/${element.getAttribute('name')}`,
    );
  }
  const ids =
    type === 'layout' ? listMatches(readText(path), /@\+(id\/\w+)/g) : [];
  return [`${type}/${parse(path).name}`, ...ids];
}

function listReferences(path: string): string[] {
  const text = readText(path);
  if (path.endsWith('.xml')) {
    return listMatches(readXml(path).toString(), /[">]@(\w+\/\w+)/g);
  }
  if (path.endsWith('.kt')) {
    return listMatches(text, /(?<![\w.])R\.(\w+\.\w+)/g).map(name =>
      name.replace('.', '/'),
    );
  }
  return listMatches(text, /'(ic_\w+)'/g).map(name => `drawable/${name}`);
}

function listTranslatableNames(directory: string): string[] {
  return listElements(
    readXml(`${ANDROID_RESOURCES}/${directory}/strings.xml`),
    'string',
  )
    .filter(element => element.getAttribute('translatable') !== 'false')
    .map(element => element.getAttribute('name') ?? '');
}

export function findAndroidResourceFaults(): string[] {
  const definitions = listFiles(ANDROID_RESOURCES).flatMap(listDefinitions);
  const sourcePaths = [
    ...listFiles(ANDROID_SOURCES, /\.(kt|xml)$/),
    ...listFiles('native', /\.ts$/),
  ];
  return [
    ...sourcePaths.flatMap(path =>
      findMissing(
        listReferences(path),
        definitions,
        `${path} names an undefined resource`,
      ),
    ),
    ...listFiles(`${ANDROID_RESOURCES}/layout`).flatMap(path =>
      findMissing(
        listMatches(readText(path), /<([\w.]+)/g),
        REMOTE_VIEW_TAGS,
        `${path} has a view outside REMOTE_VIEW_TAGS`,
      ),
    ),
    ...LANGUAGES.filter(language => language !== 'en').flatMap(language =>
      findMissing(
        listTranslatableNames('values'),
        listTranslatableNames(`values-${language}`),
        `values-${language} lacks a string`,
      ),
    ),
  ];
}
