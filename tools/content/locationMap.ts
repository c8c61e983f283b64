import type { BundleIssue } from '../../src/library/bundleSchema';
import { formatMessage } from './contentError';
import type { Located } from './sourceFiles';

/** Source locations by bundle path, to report a bundle issue where the editor can fix it. */
export type LocationMap = Map<string, string>;

/** Records where each element of the list at `bundlePath` came from, and returns the list. */
export function registerEntries<Value>(
  locations: LocationMap,
  bundlePath: string,
  entries: Located<Value>[],
): Value[] {
  entries.forEach(({ location }, index) =>
    locations.set(`${bundlePath}.${index}`, location),
  );
  return entries.map(entry => entry.value);
}

/** Replaces the longest known prefix of the issue's path with its source location. */
export function formatIssue(
  locations: LocationMap,
  { path, cause }: BundleIssue,
): string {
  const segments = path.split('.');
  for (let length = segments.length; length > 0; length -= 1) {
    const location = locations.get(segments.slice(0, length).join('.'));
    if (location !== undefined) {
      return formatMessage(location, segments.slice(length).join('.'), cause);
    }
  }
  return formatMessage(path, cause);
}
