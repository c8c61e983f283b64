import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { findMissing, listFiles, listMatches, readText } from './files';

const PROJECT_PATH = 'ios/Ferah.xcodeproj/project.pbxproj';
const PLUGINS_DESTINATION = 13;

export const TARGET_NAMES = ['Ferah', 'FerahWidgets'] as const;
export type TargetName = (typeof TARGET_NAMES)[number];

/** The fields that the checks read; each exists only for some values of `isa`. */
interface ProjectObject {
  isa: string;
  name: string;
  path: string;
  children: string[];
  files: string[];
  fileRef: string;
  buildPhases: string[];
  dependencies: string[];
  target: string;
  dstSubfolderSpec: number;
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: Record<string, string>;
}

const projectText = readText(PROJECT_PATH);
const objects = parse(projectText).objects as unknown as Record<
  string,
  ProjectObject
>;

/** Lists the project's own files, without Pods and build output. */
export function listIosFiles(pattern: RegExp): string[] {
  return [...TARGET_NAMES, 'Shared'].flatMap(directory =>
    listFiles(`ios/${directory}`, pattern),
  );
}

function getTarget(name: TargetName): ProjectObject {
  const target = Object.values(objects).find(
    object => object.isa === 'PBXNativeTarget' && object.name === name,
  );
  if (!target) {
    throw new Error(`${PROJECT_PATH} has no target "${name}"`);
  }
  return target;
}

/** A file's path is relative to the paths of the groups that contain it. */
function resolvePath(id: string): string {
  const parentId = Object.keys(objects).find(candidate =>
    objects[candidate].children?.includes(id),
  );
  return join(parentId ? resolvePath(parentId) : 'ios', objects[id].path ?? '');
}

function listFileIds(phases: ProjectObject[]): string[] {
  return phases.flatMap(phase => phase.files.map(id => objects[id].fileRef));
}

function listPhases(name: TargetName): ProjectObject[] {
  return getTarget(name).buildPhases.map(id => objects[id]);
}

/** Returns paths from the repository root; a localized resource gives one per language. */
export function listTargetFiles(
  name: TargetName,
  phaseName: 'Sources' | 'Resources',
): string[] {
  const phases = listPhases(name).filter(
    phase => phase.isa === `PBX${phaseName}BuildPhase`,
  );
  return listFileIds(phases)
    .flatMap(id => objects[id].children ?? [id])
    .map(resolvePath);
}

function findTargetFaults(name: TargetName): string[] {
  const members = [
    ...listTargetFiles(name, 'Sources'),
    ...listTargetFiles(name, 'Resources'),
  ];
  const ownFiles = [name, 'Shared'].flatMap(directory =>
    listFiles(`ios/${directory}`, /\.(swift|mm|strings|xcprivacy)$/),
  );
  const configurations = objects[
    getTarget(name).buildConfigurationList
  ].buildConfigurations.map(id => objects[id]);
  return [
    ...findMissing(
      members,
      members.filter(path => existsSync(path)),
      `Target ${name} names a missing file`,
    ),
    ...findMissing(ownFiles, members, `Target ${name} omits a file`),
    ...configurations.flatMap(({ buildSettings, name: configurationName }) =>
      findMissing(
        [`${name}/Info.plist`, `${name}/${name}.entitlements`],
        [buildSettings.INFOPLIST_FILE, buildSettings.CODE_SIGN_ENTITLEMENTS],
        `The ${configurationName} settings of ${name} do not name`,
      ),
    ),
  ];
}

export function findXcodeProjectFaults(): string[] {
  const embedPhases = listPhases('Ferah').filter(
    phase => phase.dstSubfolderSpec === PLUGINS_DESTINATION,
  );
  const embeddedProducts = listFileIds(embedPhases).map(id => objects[id].path);
  const dependencyNames = getTarget('Ferah').dependencies.map(
    id => objects[objects[id].target].name,
  );
  return [
    ...findMissing(
      listMatches(projectText, /\b([0-9A-F]{24})\b/g),
      Object.keys(objects),
      `${PROJECT_PATH} names an undefined object`,
    ),
    ...TARGET_NAMES.flatMap(findTargetFaults),
    ...findMissing(
      [...listFiles('assets', /\/[^./][^/]*$/), 'content/bundle.json'],
      listTargetFiles('Ferah', 'Resources'),
      'Target Ferah omits an asset',
    ),
    ...findMissing(
      ['FerahWidgets.appex'],
      embeddedProducts,
      'Target Ferah does not embed',
    ),
    ...findMissing(
      ['FerahWidgets'],
      dependencyNames,
      'Target Ferah does not depend on',
    ),
  ];
}
