import { fromEpochDay, toEpochDay, type IsoDate } from './isoDate';
import { DAY_MS, MINUTE_MS, type Instant } from './units';

const WEEK_MS = 7 * DAY_MS;

/** Equivalent zones for names that older operating systems reject. */
const LEGACY_ZONE_NAMES: Record<string, string> = {
  'America/Argentina/Buenos_Aires': 'America/Buenos_Aires',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Indiana/Indianapolis': 'America/Indianapolis',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

interface ZoneCache {
  /** `undefined` if the operating system rejects the zone. */
  formatter: Intl.DateTimeFormat | undefined;
  offsetsByWeekIndex: Map<number, number>;
}

const zoneCaches = new Map<string, ZoneCache>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | undefined {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    const legacyName = LEGACY_ZONE_NAMES[timeZone];
    return legacyName ? createFormatter(legacyName) : undefined;
  }
}

function getZoneCache(timeZone: string): ZoneCache {
  let cache = zoneCaches.get(timeZone);
  if (!cache) {
    cache = {
      formatter: createFormatter(timeZone),
      offsetsByWeekIndex: new Map(),
    };
    zoneCaches.set(timeZone, cache);
  }
  return cache;
}

function readOffsetMs(instant: Instant, { formatter }: ZoneCache): number {
  if (!formatter) {
    return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
  }
  // Hermes on iOS mislabels the parts of formatToParts, so parse the string.
  const [month, day, year, hour, minute] = formatter
    .format(instant)
    .split(/\D+/)
    .map(Number);
  // With hour12: false, some engines print midnight as hour 24.
  const wallTime = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallTime - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

function getOffsetAtWeekStart(weekIndex: number, cache: ZoneCache): number {
  let offsetMs = cache.offsetsByWeekIndex.get(weekIndex);
  if (offsetMs === undefined) {
    offsetMs = readOffsetMs(weekIndex * WEEK_MS, cache);
    cache.offsetsByWeekIndex.set(weekIndex, offsetMs);
  }
  return offsetMs;
}

/** If false, the other functions here use the device's zone for `timeZone`. */
export function isTimeZoneSupported(timeZone: string): boolean {
  return getZoneCache(timeZone).formatter !== undefined;
}

export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  // Intl calls are slow on Hermes: only a week with a transition needs one per instant.
  const cache = getZoneCache(timeZone);
  const weekIndex = Math.floor(instant / WEEK_MS);
  const offsetMs = getOffsetAtWeekStart(weekIndex, cache);
  return offsetMs === getOffsetAtWeekStart(weekIndex + 1, cache)
    ? offsetMs
    : readOffsetMs(instant, cache);
}

/** Returns the calendar date in `timeZone` at `instant`. */
export function getZonedDate(instant: Instant, timeZone: string): IsoDate {
  const wallTime = instant + getUtcOffsetMs(instant, timeZone);
  return fromEpochDay(Math.floor(wallTime / DAY_MS));
}

/** Returns the wall-clock time in `timeZone` as minutes from 0 to 1439. */
export function getZonedMinuteOfDay(
  instant: Instant,
  timeZone: string,
): number {
  const wallTime = instant + getUtcOffsetMs(instant, timeZone);
  const midnight = Math.floor(wallTime / DAY_MS) * DAY_MS;
  return Math.floor((wallTime - midnight) / MINUTE_MS);
}

/**
 * Returns the instant at which clocks in `timeZone` show `minuteOfDay` on
 * `date`. A repeated time gives its first occurrence, and a skipped time
 * moves forward by the length of the gap.
 */
export function getZonedInstant(
  date: IsoDate,
  minuteOfDay: number,
  timeZone: string,
): Instant {
  const wallTime = toEpochDay(date) * DAY_MS + minuteOfDay * MINUTE_MS;
  const candidates = [wallTime - DAY_MS, wallTime + DAY_MS].map(
    probe => wallTime - getUtcOffsetMs(probe, timeZone),
  );
  const exactMatch = candidates.find(
    candidate => candidate + getUtcOffsetMs(candidate, timeZone) === wallTime,
  );
  return exactMatch ?? candidates[0];
}
