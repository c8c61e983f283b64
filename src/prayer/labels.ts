import type { TFunction } from 'i18next';
import { getImsakOffset } from './calculatePrayerDay';
import {
  PRAYER_NAMES,
  type Method,
  type PrayerName,
  type PrayerSettings,
} from './types';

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

/** Returns "Imsak" or "Iftar" if that is a second name for the time `name`. */
export function getFastingLabel(
  t: TFunction,
  name: PrayerName,
  method: Method,
): string | undefined {
  if (name === 'maghrib') {
    return t('prayer.iftar');
  }
  const isImsak = name === 'fajr' && getImsakOffset(method) === 0;
  const imsakLabel = t('prayer.imsak');
  return isImsak && imsakLabel !== getPrayerLabel(t, name, method)
    ? imsakLabel
    : undefined;
}

/** Formats `minutes` with its sign, as in "+5 min". */
export function formatAdjustment(t: TFunction, minutes: number): string {
  const sign = minutes > 0 ? '+' : '−';
  return t('prayer.minutes', {
    minutes: minutes === 0 ? '0' : `${sign}${Math.abs(minutes)}`,
  });
}

/** Returns a note such as "Maghrib −7 min" for each adjusted time. */
export function listAdjustmentNotes(
  t: TFunction,
  { method, adjustments }: PrayerSettings,
): string[] {
  return PRAYER_NAMES.filter(name => adjustments[name] !== 0).map(
    name =>
      `${getPrayerLabel(t, name, method)} ${formatAdjustment(t, adjustments[name])}`,
  );
}
