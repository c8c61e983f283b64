import type { TFunction } from 'i18next';
import { getImsakOffset } from './calculatePrayerDay';
import { formatAdjustment } from './labels';
import {
  createAdhanParameters,
  REFERENCE_LATITUDE,
} from './methods/adhanMethods';
import {
  DIYANET_FAJR_ANGLE,
  DIYANET_MARGINS,
  getDiyanetIshaAngle,
} from './methods/diyanet';
import type { IsoDate } from '../time/isoDate';
import type { PrayerConfig, PrayerDay, PrayerName } from './types';

interface MethodRules {
  fajrAngle: number;
  ishaAngle: number;
  /** Minutes from Maghrib to Isha; 0 if `ishaAngle` applies. */
  ishaInterval: number;
  methodAdjustments: Partial<Record<PrayerName, number>>;
}

function getMethodRules(
  date: IsoDate,
  { method, madhab, city, hijri }: PrayerConfig,
): MethodRules {
  return method === 'diyanet'
    ? {
        fajrAngle: DIYANET_FAJR_ANGLE,
        ishaAngle: getDiyanetIshaAngle(city),
        ishaInterval: 0,
        methodAdjustments: DIYANET_MARGINS,
      }
    : createAdhanParameters(method, madhab, date, hijri);
}

function describeRule(
  t: TFunction,
  name: PrayerName,
  rules: MethodRules,
  { madhab }: PrayerConfig,
): string {
  switch (name) {
    case 'fajr':
      return t('prayer.reasons.fajr', { angle: rules.fajrAngle });
    case 'asr':
      return t(`prayer.reasons.asr.${madhab}`);
    case 'isha':
      return rules.ishaInterval > 0
        ? t('prayer.reasons.ishaInterval', { minutes: rules.ishaInterval })
        : t('prayer.reasons.isha', { angle: rules.ishaAngle });
    default:
      return t(`prayer.reasons.${name}`);
  }
}

function describeImsak(t: TFunction, { method }: PrayerConfig): string {
  const minutes = getImsakOffset(method);
  return minutes === 0
    ? t('prayer.reasons.imsakAtFajr')
    : t('prayer.reasons.imsakBeforeFajr', { minutes });
}

/** Returns the sentences that say how the time `name` of `day` was calculated. */
export function explainPrayerTime(
  t: TFunction,
  name: PrayerName,
  day: PrayerDay,
  config: PrayerConfig,
): string {
  const rules = getMethodRules(day.date, config);
  const estimateRule = day.estimates[name];
  const margin = rules.methodAdjustments[name];
  const adjustment = config.adjustments[name];

  const sentences = [describeRule(t, name, rules, config)];
  if (estimateRule) {
    sentences.push(
      t(`prayer.reasons.estimates.${estimateRule}`, {
        latitude: REFERENCE_LATITUDE,
      }),
    );
  } else if (margin) {
    sentences.push(
      t('prayer.reasons.margin', { offset: formatAdjustment(t, margin) }),
    );
  }
  if (adjustment !== 0) {
    sentences.push(
      t('prayer.reasons.adjustment', {
        offset: formatAdjustment(t, adjustment),
      }),
    );
  }
  if (name === 'fajr') {
    sentences.push(describeImsak(t, config));
  }
  return sentences.join(' ');
}
