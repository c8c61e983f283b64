// The rule is reconstructed from Diyanet's published tables; see docs/prayer-times.md.
import { lruMemoize } from '@reduxjs/toolkit';
import type { City } from '../../services/geoService';
import { DAY_MS } from '../../time/units';
import type { Madhab } from '../types';
import { calculateSummerTimes } from './diyanetSummer';
import {
  applyMidpointAsr,
  applySeventhOfNight,
  type TwilightPrayer,
} from './estimates';
import {
  getMidnightAltitude,
  getMinutesFromNoon,
  getNoonAltitude,
  getShadowAltitude,
  getSolarNoon,
  getSunPosition,
} from './sun';
import type { MethodDay } from './types';

export const DIYANET_FAJR_ANGLE = 18;

/** Diyanet's safety margins (temkin), in minutes. */
export const DIYANET_MARGINS = { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 };

const HORIZON_ALTITUDE = -0.833;
const SHADOW_FACTORS = { shafi: 1, hanafi: 2 };
const SUMMER_RULE_LATITUDE = 44.5;
const SOLSTICE_LIMIT_LATITUDE = 60;

/** Bounds on the minutes from Dhuhr to sunrise or Maghrib: day and night last at least 5 hours. */
const MIN_HALF_DAY = 150;
const MAX_HALF_DAY = 570;

/** Countries whose Isha is at 16° south of SUMMER_RULE_LATITUDE too. */
const EARLY_ISHA_COUNTRIES = new Set([
  'BA',
  'CA',
  'FR',
  'HR',
  'IT',
  'MC',
  'ME',
  'RS',
  'SM',
  'US',
  'VA',
]);

export function getDiyanetIshaAngle({ lat, country }: City): number {
  return lat >= SUMMER_RULE_LATITUDE || EARLY_ISHA_COUNTRIES.has(country)
    ? 16
    : 17;
}

/** Returns the epoch day of 21 June. */
function getSolsticeDay(year: number): number {
  return Date.UTC(year, 5, 21) / DAY_MS;
}

/** Unlike `adhan`, Diyanet takes one sun position for the whole day. */
function calculateAstronomicalDay(
  epochDay: number,
  city: City,
  madhab: Madhab,
): MethodDay {
  const { lat, lng } = city;
  const sun = getSunPosition(epochDay);
  const noon = getSolarNoon(lng, sun);
  const halfDay = getMinutesFromNoon(HORIZON_ALTITUDE, lat, sun);
  const noonAltitude = getNoonAltitude(lat, sun);
  const hasShadow = noonAltitude > 0;
  const asrAltitude = getShadowAltitude(SHADOW_FACTORS[madhab], noonAltitude);
  const asrOffset = hasShadow ? getMinutesFromNoon(asrAltitude, lat, sun) : 0;
  return {
    minutes: {
      fajr: noon - getMinutesFromNoon(-DIYANET_FAJR_ANGLE, lat, sun),
      sunrise: noon - halfDay + DIYANET_MARGINS.sunrise,
      dhuhr: noon + DIYANET_MARGINS.dhuhr,
      asr: noon + asrOffset + DIYANET_MARGINS.asr,
      maghrib: noon + halfDay + DIYANET_MARGINS.maghrib,
      isha: noon + getMinutesFromNoon(-getDiyanetIshaAngle(city), lat, sun),
    },
    estimates: hasShadow ? {} : { asr: 'noAsrShadow' },
  };
}

function clampTime(
  day: MethodDay,
  name: 'sunrise' | 'maghrib',
  earliest: number,
  latest: number,
): void {
  const time = day.minutes[name];
  if (time < earliest || time > latest) {
    day.minutes[name] = time < earliest ? earliest : latest;
    day.estimates[name] = 'minimumLength';
  }
}

function limitDayLength(day: MethodDay, city: City, year: number): void {
  const { dhuhr } = day.minutes;
  clampTime(day, 'sunrise', dhuhr - MAX_HALF_DAY, dhuhr - MIN_HALF_DAY);
  clampTime(day, 'maghrib', dhuhr + MIN_HALF_DAY, dhuhr + MAX_HALF_DAY);
  if (city.lat > SOLSTICE_LIMIT_LATITUDE) {
    const solsticeSun = getSunPosition(getSolsticeDay(year));
    const solsticeDhuhr =
      getSolarNoon(city.lng, solsticeSun) + DIYANET_MARGINS.dhuhr;
    clampTime(day, 'sunrise', solsticeDhuhr - MAX_HALF_DAY, Infinity);
    clampTime(day, 'maghrib', -Infinity, solsticeDhuhr + MAX_HALF_DAY);
  }
}

/** Covers what no table shows: summer in the far south, and the poles. */
function fillMissingTimes(day: MethodDay): void {
  const { fajr, sunrise, asr, maghrib, isha } = day.minutes;
  if (asr >= maghrib) {
    applyMidpointAsr(day);
  }
  if (fajr === -Infinity || fajr >= sunrise) {
    applySeventhOfNight(day, 'fajr');
  }
  if (isha === Infinity || isha <= maghrib) {
    applySeventhOfNight(day, 'isha');
  }
}

function calculateRegularDay(
  epochDay: number,
  year: number,
  city: City,
  madhab: Madhab,
): MethodDay {
  const day = calculateAstronomicalDay(epochDay, city, madhab);
  limitDayLength(day, city, year);
  fillMissingTimes(day);
  return day;
}

function hasDawn(epochDay: number, { lat }: City): boolean {
  const sun = getSunPosition(epochDay);
  return getMidnightAltitude(lat, sun) <= -DIYANET_FAJR_ANGLE;
}

const getSummerTimes = lruMemoize(
  (year: number, city: City) =>
    calculateSummerTimes(
      getSolsticeDay(year),
      epochDay => hasDawn(epochDay, city),
      // The madhab affects only Asr, which the summer rule does not read.
      epochDay => calculateRegularDay(epochDay, year, city, 'shafi').minutes,
    ),
  // A range of dates can span two years.
  { maxSize: 2 },
);

function applySummerTime(
  day: MethodDay,
  prayer: TwilightPrayer,
  time: number | undefined,
): void {
  if (time !== undefined) {
    day.minutes[prayer] = time;
    day.estimates[prayer] = 'diyanetSummer';
  }
}

/** `year` is the Gregorian year of `epochDay`. */
export function calculateDiyanetDay(
  epochDay: number,
  year: number,
  city: City,
  madhab: Madhab,
): MethodDay {
  const day = calculateRegularDay(epochDay, year, city, madhab);
  if (city.lat >= SUMMER_RULE_LATITUDE) {
    const summerTimes = getSummerTimes(year, city);
    applySummerTime(day, 'fajr', summerTimes.fajr.get(epochDay));
    applySummerTime(day, 'isha', summerTimes.isha.get(epochDay));
  }
  return day;
}
