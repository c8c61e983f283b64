import type { TFunction } from 'i18next';
import { getImsakOffset } from './calculatePrayerDay';
import type { Method, PrayerName } from './types';

/** Turkish calls Fajr "İmsak" where `method` makes the two one time, and "Sabah" elsewhere. */
export function getPrayerLabel(
  t: TFunction,
  name: PrayerName,
  method: Method,
): string {
  return name === 'fajr' && getImsakOffset(method) === 0
    ? t('prayer.names.fajrAtImsak')
    : t(`prayer.names.${name}`);
}
