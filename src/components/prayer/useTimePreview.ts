import { selectHijriConfig } from '../../calendar/selectors';
import { calculatePrayerDay } from '../../prayer/calculatePrayerDay';
import { selectPrayerSettings } from '../../prayer/selectors';
import type { PrayerName, PrayerSettings } from '../../prayer/types';
import type { City } from '../../services/geoService';
import { selectFormatLocale } from '../../settings/selectors';
import { selectCurrentMinute } from '../../state/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { formatClockTime } from '../../time/format';
import { getZonedDate } from '../../time/timeZone';

type PreviewTime = (
  name: PrayerName | 'imsak',
  changes?: Partial<PrayerSettings>,
) => string;

/** Returns a function that formats a time of today in `city` as if `changes` were stored. */
export function useTimePreview(city: City): PreviewTime {
  const settings = useAppSelector(selectPrayerSettings);
  const hijri = useAppSelector(selectHijriConfig);
  const locale = useAppSelector(selectFormatLocale);
  const date = useAppSelector(state =>
    getZonedDate(selectCurrentMinute(state), city.timeZone),
  );
  return (name, changes) => {
    const day = calculatePrayerDay(date, {
      ...settings,
      ...changes,
      city,
      hijri,
    });
    return formatClockTime(day[name], city.timeZone, locale);
  };
}
