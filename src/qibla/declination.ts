/// <reference path="./magvar.d.ts" />
import { magvar } from 'magvar';
import type { Coordinates } from '../services/geoService';
import type { Instant } from '../time/units';

const ALTITUDE_KM = 0;

/** Returns how many degrees magnetic north lies east of true north (WMM2025). */
export function getDeclination(
  { lat, lng }: Coordinates,
  now: Instant,
): number {
  return magvar(lat, lng, ALTITUDE_KM, new Date(now));
}
