import { SAMPLE_CITIES } from '../../dev/sampleData/cities';
import { createHijriConfig } from '../../src/calendar/hijri';
import { calculatePrayerDay } from '../../src/prayer/calculatePrayerDay';
import { prayerSettingsDocument } from '../../src/prayer/tables';
import { PRAYER_NAMES } from '../../src/prayer/types';
import { formatClockTime } from '../../src/time/format';

const LOCALE = { tag: 'en', uses24HourClock: true };

/** `city` is a City or a key of SAMPLE_CITIES. */
export function createConfig(
  city,
  method,
  { madhab = 'shafi', adjustments = {}, adjustmentDays = 0 } = {},
) {
  return {
    city: typeof city === 'string' ? SAMPLE_CITIES[city] : city,
    method,
    madhab,
    adjustments: {
      ...prayerSettingsDocument.defaultValue.adjustments,
      ...adjustments,
    },
    hijri: createHijriConfig({ source: 'ummalqura', adjustmentDays }, []),
  };
}

export function formatCityTime(instant, config) {
  return formatClockTime(instant, config.city.timeZone, LOCALE);
}

/** Returns the PrayerDay with each instant as `HH:mm` on the city's clock. */
export function calculateClockTimes(date, config) {
  const day = calculatePrayerDay(date, config);
  const clockTimes = ['imsak', ...PRAYER_NAMES].map(name => [
    name,
    formatCityTime(day[name], config),
  ]);
  return { ...day, ...Object.fromEntries(clockTimes) };
}
