import { selectCity } from '../../places/selectors';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { formatClockTime } from '../../time/format';
import type { Instant } from '../../time/units';

export function useCityClock(): (instant: Instant) => string {
  const city = useAppSelector(selectCity);
  const locale = useAppSelector(selectFormatLocale);
  return instant =>
    city ? formatClockTime(instant, city.timeZone, locale) : '';
}
