import {
  CalculationMethod,
  Coordinates,
  PrayerTimes,
  Rounding,
  type CalculationParameters,
} from 'adhan';
import { isRamadanDate, type HijriConfig } from '../../calendar/hijri';
import type { City } from '../../services/geoService';
import type { IsoDate } from '../../time/isoDate';
import { DAY_MS, MINUTE_MS } from '../../time/units';
import type { Madhab, Method } from '../types';
import {
  applyMidpointAsr,
  applySeventhOfNight,
  getNightLength,
} from './estimates';
import {
  getMidnightAltitude,
  getNoonAltitude,
  getSunPosition,
  type SunPosition,
} from './sun';
import type { DayMinutes, MethodDay } from './types';

const PARAMETER_FACTORIES = {
  mwl: CalculationMethod.MuslimWorldLeague,
  isna: CalculationMethod.NorthAmerica,
  ummalqura: CalculationMethod.UmmAlQura,
};

const RAMADAN_ISHA_INTERVAL = 120;

/** The sun rises and sets here on every day of the year. */
export const REFERENCE_LATITUDE = 65;

/** Beyond the northernmost town, the sun's path is too flat for adhan's interpolation. */
const MAX_LATITUDE = 78.5;

/**
 * Bounds on the minutes from Dhuhr to sunrise or sunset. Outside them the sun only
 * grazes the horizon. The maximum leaves a night that fits the largest adjustments.
 */
const MIN_HALF_DAY = 10;
const MAX_HALF_DAY = 673;

/** Degrees. Covers the difference between adhan's sun position and ours. */
const ALTITUDE_TOLERANCE = 0.01;

export function createAdhanParameters(
  method: Exclude<Method, 'diyanet'>,
  madhab: Madhab,
  date: IsoDate,
  hijri: HijriConfig,
): CalculationParameters {
  const parameters = PARAMETER_FACTORIES[method]();
  parameters.madhab = madhab;
  parameters.rounding = Rounding.None;
  if (method === 'ummalqura' && isRamadanDate(date, hijri)) {
    parameters.ishaInterval = RAMADAN_ISHA_INTERVAL;
  }
  return parameters;
}

function calculateMinutes(
  epochDay: number,
  lat: number,
  lng: number,
  parameters: CalculationParameters,
): DayMinutes {
  const dayStart = new Date(epochDay * DAY_MS);
  // adhan reads the date from a Date's fields in the device's zone.
  const localDate = new Date(
    dayStart.getUTCFullYear(),
    dayStart.getUTCMonth(),
    dayStart.getUTCDate(),
    12,
  );
  // adhan treats longitude -180 as +180, which is one solar day earlier.
  const coordinates = new Coordinates(lat, Math.max(lng, -179.999));
  const times = new PrayerTimes(coordinates, localDate, parameters);

  function toMinutes(time: Date): number {
    return (time.getTime() - dayStart.getTime()) / MINUTE_MS;
  }

  return {
    fajr: toMinutes(times.fajr),
    sunrise: toMinutes(times.sunrise),
    dhuhr: toMinutes(times.dhuhr),
    asr: toMinutes(times.asr),
    maghrib: toMinutes(times.maghrib),
    isha: toMinutes(times.isha),
  };
}

/** False for NaN, which is adhan's result for an event that does not occur. */
function isBetween(value: number, lower: number, upper: number): boolean {
  return value > lower && value < upper;
}

function hasSunriseAndSunset({ sunrise, dhuhr, maghrib }: DayMinutes): boolean {
  return (
    isBetween(dhuhr - sunrise, MIN_HALF_DAY, MAX_HALF_DAY) &&
    isBetween(maghrib - dhuhr, MIN_HALF_DAY, MAX_HALF_DAY)
  );
}

/** adhan's own SeventhOfTheNight would also move times on days when the angle is reached. */
function fillMissingTwilight(
  day: MethodDay,
  midnightAltitude: number,
  { fajrAngle, ishaAngle, ishaInterval }: CalculationParameters,
): void {
  const { minutes } = day;
  const maxAngle = -midnightAltitude - ALTITUDE_TOLERANCE;
  if (fajrAngle > maxAngle) {
    applySeventhOfNight(day, 'fajr');
  }
  const maghribToFajr =
    getNightLength(minutes) - (minutes.sunrise - minutes.fajr);
  if (ishaAngle > maxAngle || ishaInterval >= maghribToFajr) {
    applySeventhOfNight(day, 'isha');
  }
}

function calculatePolarDay(
  epochDay: number,
  city: City,
  sun: SunPosition,
  parameters: CalculationParameters,
): MethodDay {
  const lat = Math.sign(city.lat) * REFERENCE_LATITUDE;
  const rule = 'referenceLatitude';
  const day: MethodDay = {
    minutes: calculateMinutes(epochDay, lat, city.lng, parameters),
    estimates: {
      fajr: rule,
      sunrise: rule,
      asr: rule,
      maghrib: rule,
      isha: rule,
    },
  };
  fillMissingTwilight(day, getMidnightAltitude(lat, sun), parameters);
  return day;
}

export function calculateAdhanDay(
  epochDay: number,
  city: City,
  parameters: CalculationParameters,
): MethodDay {
  const { lat, lng } = city;
  const sun = getSunPosition(epochDay);
  const minutes = calculateMinutes(epochDay, lat, lng, parameters);
  if (Math.abs(lat) > MAX_LATITUDE || !hasSunriseAndSunset(minutes)) {
    return calculatePolarDay(epochDay, city, sun, parameters);
  }
  const day: MethodDay = { minutes, estimates: {} };
  fillMissingTwilight(day, getMidnightAltitude(lat, sun), parameters);
  const hasShadow = getNoonAltitude(lat, sun) > 0;
  if (!hasShadow || !isBetween(minutes.asr, minutes.dhuhr, minutes.maghrib)) {
    applyMidpointAsr(day);
  }
  return day;
}
