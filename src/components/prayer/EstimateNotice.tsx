import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPrayerLabel } from '../../prayer/labels';
import { selectPrayerSettings } from '../../prayer/selectors';
import { PRAYER_NAMES, type PrayerDay } from '../../prayer/types';
import { useAppSelector } from '../../state/hooks';
import { Notice } from '../ui/Notice';

/** Names the estimated times of `day`. Renders nothing if there are none. */
export function EstimateNotice({
  day,
}: {
  day: PrayerDay;
}): ReactElement | null {
  const { t } = useTranslation();
  const { method } = useAppSelector(selectPrayerSettings);
  const estimatedNames = PRAYER_NAMES.filter(name => day.estimates[name]);
  if (estimatedNames.length === 0) {
    return null;
  }
  const isTwilightOnly = estimatedNames.every(
    name => name === 'fajr' || name === 'isha',
  );
  const cause = isTwilightOnly ? 'shortNight' : 'extremeDay';
  const names = estimatedNames
    .map(name => getPrayerLabel(t, name, method))
    .join(', ');
  return <Notice message={t(`prayer.estimateNotice.${cause}`, { names })} />;
}
