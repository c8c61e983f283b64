import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';
import { selectCityDate } from '../../prayer/selectors';
import { useAppSelector } from '../../state/hooks';
import type { IsoDate } from '../../time/isoDate';
import { DayChecks } from './DayChecks';
import { PrayerMonth } from './PrayerMonth';

export function PrayerLogScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectCityDate);
  // Without a selection the screen follows `today` across midnight.
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const date = selectedDate ?? today;
  return (
    <Screen title={t('prayer.links.prayerLog')}>
      <PrayerMonth selectedDate={date} onSelectDate={setSelectedDate} />
      <DayChecks date={date} />
    </Screen>
  );
}
