import type { IsoDate } from '../time/isoDate';
import { getZonedDate } from '../time/timeZone';
import type { Instant } from '../time/units';

export type AdjacentDay = 'previousDay' | 'nextDay';

/** Returns `undefined` if `instant` falls on `date` in `timeZone`. */
export function findAdjacentDay(
  instant: Instant,
  date: IsoDate,
  timeZone: string,
): AdjacentDay | undefined {
  const zonedDate = getZonedDate(instant, timeZone);
  if (zonedDate === date) {
    return undefined;
  }
  return zonedDate > date ? 'nextDay' : 'previousDay';
}
