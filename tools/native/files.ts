import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the paths of the files at any depth below `directory` that match `pattern`. */
export function listFiles(directory: string, pattern = /./): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(path => join(directory, path))
    .filter(path => pattern.test(path) && statSync(path).isFile());
}

/** Returns the root element. Throws if the file is not well-formed. */
export function readXml(path: string): Element {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    return parser.parseFromString(readText(path), 'text/xml')
      .documentElement as Element;
  } catch (error) {
    throw new Error(`Failed to parse ${path}`, { cause: error });
  }
}

export function listElements(parent: Element, tagName: string): Element[] {
  return [...parent.getElementsByTagName(tagName)];
}

export function listAttributes(
  parent: Element,
  tagName: string,
  attribute: string,
): string[] {
  return listElements(parent, tagName).map(
    element => element.getAttribute(attribute) ?? '',
  );
}

/** Returns the first group of every match of the global `pattern`. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Returns a fault, prefixed with `message`, for each of `expected` that `actual` lacks. */
export function findMissing(
  expected: string[],
  actual: string[],
  message: string,
): string[] {
  return [...new Set(expected)]
    .filter(value => !actual.includes(value))
    .map(value => `${message}: ${value}`);
}
