import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { basename } from 'node:path';
import { codegenConfig } from '../../package.json';
import { ANDROID_SOURCES } from './androidResources';
import { findMissing, listFiles, listMatches, readText } from './files';

const OUTPUT_DIRECTORY = 'out/codegen';

function readNamedFile(directory: string, fileName: string): string {
  const path = listFiles(directory).find(
    candidate => basename(candidate) === fileName,
  );
  if (!path) {
    throw new Error(`${directory} has no file named ${fileName}`);
  }
  return readText(path);
}

function listObjectiveCMethods(source: string): string[] {
  return listMatches(source, /^- (\([^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

function findModuleFaults(name: string): string[] {
  const specName = `Native${name}Spec`;
  const className = `${name}Module`;
  const javaSpec = readNamedFile(OUTPUT_DIRECTORY, `${specName}.java`);
  const header = readNamedFile(
    `${OUTPUT_DIRECTORY}/build`,
    `${codegenConfig.name}.h`,
  );
  const [protocol] = listMatches(
    header,
    new RegExp(`@protocol ${specName}(.+?)@end`, 'gs'),
  );
  return [
    ...findMissing(
      listMatches(javaSpec, /public abstract \w+ (\w+)\(/g),
      listMatches(
        readNamedFile(ANDROID_SOURCES, `${className}.kt`),
        /override fun (\w+)/g,
      ),
      `${className}.kt does not implement`,
    ),
    ...findMissing(
      listObjectiveCMethods(protocol),
      listObjectiveCMethods(readNamedFile('ios/Ferah', `${className}.mm`)),
      `${className}.mm does not implement`,
    ),
    ...findMissing(
      [className],
      listMatches(
        readNamedFile(ANDROID_SOURCES, 'FerahPackage.kt'),
        /-> (\w+)\(/g,
      ),
      'FerahPackage.kt does not register',
    ),
    ...findMissing(
      [className],
      Object.values(codegenConfig.ios.modulesProvider),
      'codegenConfig does not register',
    ),
  ];
}

/** Runs React Native's codegen and compares its interfaces with their implementations. */
export function findCodegenFaults(): string[] {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  execFileSync('npx', [
    'react-native',
    'codegen',
    '--platform=all',
    '--source=app',
    `--outputPath=${OUTPUT_DIRECTORY}`,
  ]);
  return listFiles('native/specs', /\.ts$/)
    .map(path => basename(path, '.ts').replace(/^Native/, ''))
    .flatMap(findModuleFaults);
}
