import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { findMissing, readText } from './files';
import { listIosFiles } from './xcodeProject';
import { FIXTURE_PATH } from './snapshotFixture';

registerDynamicLanguage({ swift });

/** Property types by property name, by struct name. */
type Structs = Record<string, Record<string, string>>;

const SCALAR_TESTS: Record<string, (value: unknown) => boolean> = {
  Int: Number.isInteger,
  Int64: Number.isInteger,
  String: value => typeof value === 'string',
};

export function parseSwift(path: string): SgNode {
  return parse('swift', readText(path)).root();
}

/** The parser marks an unexpected token as ERROR and inserts a missing one as an empty leaf. */
function listErrorLines(node: SgNode): number[] {
  return node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [node.range().start.line + 1]
    : node.children().flatMap(listErrorLines);
}

export function findSwiftSyntaxFaults(): string[] {
  return listIosFiles(/\.swift$/).flatMap(path =>
    listErrorLines(parseSwift(path)).map(
      line => `${path}:${line}: syntax error`,
    ),
  );
}

function readStructs(path: string): Structs {
  const structs: Structs = {};
  for (const [, name, body] of readText(path).matchAll(
    /struct (\w+): Decodable \{([^}]*)\}/g,
  )) {
    const properties = [...body.matchAll(/let (\w+): (\S+)/g)];
    structs[name] = Object.fromEntries(
      properties.map(([, key, type]) => [key, type]),
    );
  }
  return structs;
}

function findTypeFaults(
  value: unknown,
  type: string,
  structs: Structs,
): string[] {
  if (type.startsWith('[') && Array.isArray(value)) {
    return value.flatMap(item =>
      findTypeFaults(item, type.slice(1, -1), structs),
    );
  }
  if (type in structs && value instanceof Object) {
    const properties = structs[type];
    return [
      ...findMissing(
        Object.keys(properties),
        Object.keys(value),
        `The fixture lacks a property of ${type}`,
      ),
      ...Object.entries(value).flatMap(([key, item]) =>
        key in properties
          ? findTypeFaults(item, properties[key], structs)
          : [`${type} lacks a property of the fixture: ${key}`],
      ),
    ];
  }
  return SCALAR_TESTS[type]?.(value)
    ? []
    : [`A ${typeof value} in the fixture does not decode as ${type}`];
}

/** Without a Swift compiler, compares the declared properties with the fixture's keys and types. */
export function findSwiftDecodingFaults(): string[] {
  const fixture = JSON.parse(readText(FIXTURE_PATH));
  // Only the app reads this field.
  delete fixture.writtenAt;
  const structs = readStructs('ios/FerahWidgets/WidgetSnapshot.swift');
  return [...new Set(findTypeFaults(fixture, 'WidgetSnapshot', structs))];
}
