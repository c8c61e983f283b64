import type { HijriConfig } from '../calendar/hijri';
import type { City } from '../services/geoService';
import type { IsoDate } from '../time/isoDate';
import type { Instant } from '../time/units';

export const PRAYER_NAMES = [
  'fajr',
  'sunrise',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
] as const;
export const METHODS = ['diyanet', 'mwl', 'isna', 'ummalqura'] as const;
export const MADHABS = ['shafi', 'hanafi'] as const;

export type PrayerName = (typeof PRAYER_NAMES)[number];
export type Method = (typeof METHODS)[number];
export type Madhab = (typeof MADHABS)[number];

export interface PrayerSettings {
  method: Method;
  madhab: Madhab;
  /** Whole minutes added to each time. */
  adjustments: Record<PrayerName, number>;
}

/** Everything that a day's times depend on. */
export interface PrayerConfig extends PrayerSettings {
  city: City;
  hijri: HijriConfig;
}

/** The rule that replaced a time which the sun does not give; see docs/prayer-times.md. */
type EstimateRule =
  | 'diyanetSummer'
  | 'minimumLength'
  | 'seventhOfNight'
  | 'referenceLatitude'
  | 'noAsrShadow'
  | 'beforeNextFajr';

export type Estimates = Partial<Record<PrayerName, EstimateRule>>;

/** Six strictly rising, whole-minute instants. Iftar is `maghrib`. */
export interface PrayerDay extends Record<PrayerName, Instant> {
  /** The city's date. A late Maghrib or Isha can fall after its midnight. */
  date: IsoDate;
  /** Equals `fajr` with the Diyanet method. */
  imsak: Instant;
  /** Has a key for each estimated time only. */
  estimates: Estimates;
}

export interface PrayerTime {
  name: PrayerName;
  at: Instant;
  /** The `date` of the PrayerDay that holds this time. */
  date: IsoDate;
}

/** Satisfies `previous.at <= now < next.at`. */
export interface PrayerPeriod {
  previous: PrayerTime;
  next: PrayerTime;
}
