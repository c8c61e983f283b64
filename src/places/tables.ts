import * as v from 'valibot';
import type { City } from '../services/geoService';
import { defineDocument, type Table } from '../storage/table';

const citySchema = v.object({
  id: v.string(),
  name: v.string(),
  country: v.string(),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  timeZone: v.string(),
  source: v.picklist(['gps', 'search']),
});

export interface Places {
  city: City | null;
}

export const placesDocument = defineDocument<Places>({
  name: 'places',
  schema: v.object({ city: v.nullable(citySchema) }),
  defaultValue: { city: null },
  merge: (_, imported) => imported,
});

export const PLACE_TABLES: Table[] = [placesDocument];
