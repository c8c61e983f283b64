import * as v from 'valibot';
import type { City } from '../services/geoService';
import { defineDocument, type Table } from '../storage/table';

const localizedTextSchema = v.object({
  tr: v.string(),
  en: v.string(),
  de: v.string(),
});

const citySchema = v.object({
  id: v.string(),
  name: v.string(),
  names: v.optional(localizedTextSchema),
  areaLabels: v.optional(localizedTextSchema),
  country: v.string(),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  timeZone: v.string(),
  isTimeZoneFallback: v.optional(v.boolean()),
  source: v.picklist(['gps', 'search']),
});

interface Places {
  city: City | null;
  /** Newest first, without `city`. */
  recentCities: City[];
  /** The device's zone when the user last chose or kept `city`. */
  confirmedDeviceTimeZone: string | null;
  /** Calculation methods that were offered for a new city and declined. */
  declinedMethods: string[];
}

export const placesDocument = defineDocument<Places>({
  name: 'places',
  schema: v.object({
    city: v.nullable(citySchema),
    recentCities: v.array(citySchema),
    confirmedDeviceTimeZone: v.nullable(v.string()),
    declinedMethods: v.array(v.string()),
  }),
  defaultValue: {
    city: null,
    recentCities: [],
    confirmedDeviceTimeZone: null,
    declinedMethods: [],
  },
  // Importing a document without a city would restart onboarding.
  merge: (stored, imported) => (imported.city ? imported : stored),
});

export const PLACE_TABLES: Table[] = [placesDocument];
