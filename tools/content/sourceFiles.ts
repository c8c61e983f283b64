import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { parseDocument } from 'yaml';
import { toBundleIssue } from '../../src/library/validateBundle';
import {
  ContentError,
  formatMessage,
  mapCollectingErrors,
  withLocation,
} from './contentError';

/** File contents by path, relative to the content directory and with forward slashes. */
export type SourceFiles = Partial<Record<string, string>>;

/** A value with the file and entry that it came from. */
export interface Located<Value> {
  location: string;
  value: Value;
}

const ENTRY_NAME_FIELDS = ['id', 'source', 'country'];

export function readSourceFiles(contentDirectory: string): SourceFiles {
  return Object.fromEntries(
    readdirSync(contentDirectory, { recursive: true, encoding: 'utf8' })
      .filter(filePath => /\.(ya?ml|txt)$/.test(filePath))
      .map(filePath => [
        filePath.replaceAll(path.sep, '/'),
        readFileSync(path.join(contentDirectory, filePath), 'utf8'),
      ]),
  );
}

export function listFilePaths(files: SourceFiles, directory: string): string[] {
  return Object.keys(files)
    .filter(filePath => filePath.startsWith(`${directory}/`))
    .sort();
}

export function getFileText(files: SourceFiles, filePath: string): string {
  const text = files[filePath];
  if (text === undefined) {
    throw new ContentError(formatMessage(filePath, 'file not found'));
  }
  return text.replaceAll('\r\n', '\n');
}

function parseValue<Value>(
  location: string,
  input: unknown,
  schema: v.GenericSchema<unknown, Value>,
): Value {
  const result = v.safeParse(schema, input);
  if (!result.success) {
    throw new ContentError(
      ...result.issues
        .map(toBundleIssue)
        .map(issue => formatMessage(location, issue.path, issue.cause)),
    );
  }
  return result.output;
}

export function parseFile<Value>(
  files: SourceFiles,
  filePath: string,
  schema: v.GenericSchema<unknown, Value>,
): Value {
  const document = parseDocument(getFileText(files, filePath));
  if (document.errors.length > 0) {
    throw new ContentError(formatMessage(filePath, document.errors[0].message));
  }
  return parseValue(filePath, document.toJS(), schema);
}

function describeEntry(entry: unknown, index: number): string {
  const fields = v.is(v.record(v.string(), v.unknown()), entry) ? entry : {};
  const name = ENTRY_NAME_FIELDS.map(field => fields[field]).find(Boolean);
  return name ? `entry ${index + 1} (${name})` : `entry ${index + 1}`;
}

export function parseEntries<Value>(
  filePath: string,
  entries: unknown[],
  schema: v.GenericSchema<unknown, Value>,
): Located<Value>[] {
  return mapCollectingErrors(entries, (entry, index) => {
    const location = formatMessage(filePath, describeEntry(entry, index));
    return { location, value: parseValue(location, entry, schema) };
  });
}

/** Parses files whose top level is a list, and concatenates their entries. */
export function parseListFiles<Value>(
  files: SourceFiles,
  filePaths: string[],
  schema: v.GenericSchema<unknown, Value>,
): Located<Value>[] {
  return mapCollectingErrors(filePaths, filePath =>
    parseEntries(
      filePath,
      parseFile(files, filePath, v.array(v.unknown())),
      schema,
    ),
  ).flat();
}

export function convertEntries<Value, Result>(
  entries: Located<Value>[],
  convert: (value: Value, index: number) => Result,
): Located<Result>[] {
  return mapCollectingErrors(entries, ({ location, value }, index) => ({
    location,
    value: withLocation(location, () => convert(value, index)),
  }));
}
