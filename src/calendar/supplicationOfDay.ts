import {
  SCHEDULE_DAYS_PER_MONTH,
  type ContentBundle,
  type Supplication,
} from '../library/bundleSchema';
import type { IsoDate } from '../time/isoDate';
import { getEventsOnDate } from './events';
import { toHijri, type HijriConfig } from './hijri';

/** The supplication of an event on `date` takes precedence over that of its Hijri day. */
export function getSupplicationOfDay(
  date: IsoDate,
  config: HijriConfig,
  bundle: ContentBundle,
): Supplication | undefined {
  const { byEventId, byDayOfYearHijri } = bundle.supplicationSchedule;
  const { month, day } = toHijri(date, config);
  const event = getEventsOnDate(date, config, bundle.events).find(
    ({ id }) => id in byEventId,
  );
  const supplicationId = event
    ? byEventId[event.id]
    : byDayOfYearHijri[(month - 1) * SCHEDULE_DAYS_PER_MONTH + day - 1];
  return bundle.supplications.find(({ id }) => id === supplicationId);
}
