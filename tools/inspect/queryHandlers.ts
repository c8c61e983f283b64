import * as v from 'valibot';
import { getEventsOnDate } from '../../src/calendar/events';
import {
  createHijriConfig,
  toHijri,
  type HijriConfig,
} from '../../src/calendar/hijri';
import { LANGUAGES } from '../../src/i18n/language';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import { calculatePrayerDay } from '../../src/prayer/calculatePrayerDay';
import { getDefaultCalendarSource } from '../../src/prayer/defaults';
import { prayerSettingsDocument } from '../../src/prayer/tables';
import {
  MADHABS,
  METHODS,
  PRAYER_NAMES,
  type Method,
} from '../../src/prayer/types';
import { isoDateSchema } from '../../src/storage/fieldSchemas';
import { isTimeZoneSupported } from '../../src/time/timeZone';
import { nodeGeoService } from '../cities/nodeGeoService';

type QueryHandler = (query: unknown) => object | Promise<object>;

const DEFAULT_SETTINGS = prayerSettingsDocument.defaultValue;

const daysQuerySchema = v.object({
  date: isoDateSchema,
  method: v.optional(v.picklist(METHODS), DEFAULT_SETTINGS.method),
});

const timesQuerySchema = v.object({
  ...daysQuerySchema.entries,
  madhab: v.optional(v.picklist(MADHABS), DEFAULT_SETTINGS.madhab),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  timeZone: v.pipe(v.string(), v.check(isTimeZoneSupported)),
  country: v.optional(v.string(), ''),
});

const citiesQuerySchema = v.object({
  query: v.string(),
  language: v.optional(v.picklist(LANGUAGES), 'en'),
});

function createDefaultHijriConfig(method: Method): HijriConfig {
  return createHijriConfig(
    { source: getDefaultCalendarSource(method), adjustmentDays: 0 },
    BUILT_IN_BUNDLE.diyanetMonths,
  );
}

function handleTimesQuery(query: unknown): object {
  const { date, method, madhab, ...location } = v.parse(
    timesQuerySchema,
    query,
  );
  const day = calculatePrayerDay(date, {
    ...DEFAULT_SETTINGS,
    method,
    madhab,
    city: { id: '', name: '', source: 'gps', ...location },
    hijri: createDefaultHijriConfig(method),
  });
  const timestamps = (['imsak', ...PRAYER_NAMES] as const).map(name => [
    name,
    new Date(day[name]).toISOString(),
  ]);
  return { ...day, ...Object.fromEntries(timestamps) };
}

function handleCitiesQuery(query: unknown): Promise<object> {
  const { query: searchText, language } = v.parse(citiesQuerySchema, query);
  return nodeGeoService.searchCity(searchText, language);
}

function handleDaysQuery(query: unknown): object {
  const { date, method } = v.parse(daysQuerySchema, query);
  const config = createDefaultHijriConfig(method);
  const events = getEventsOnDate(date, config, BUILT_IN_BUNDLE.events);
  return { hijri: toHijri(date, config), events: events.map(({ id }) => id) };
}

export const QUERY_HANDLERS = new Map<string, QueryHandler>([
  ['times', handleTimesQuery],
  ['cities', handleCitiesQuery],
  ['days', handleDaysQuery],
]);
