import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateSelection } from '../../components/time/useDateSelection';
import { Deferred } from '../../components/ui/Deferred';
import { Screen } from '../../components/ui/Screen';
import { selectCurrentPrayerDate } from '../../prayer/selectors';
import { useAppSelector } from '../../state/hooks';
import { DayChecks } from './DayChecks';
import { PrayerMonth } from './PrayerMonth';

export function PrayerLogScreen(): ReactElement {
  const { t } = useTranslation();
  const currentDate = useAppSelector(selectCurrentPrayerDate);
  const [date, selectDate] = useDateSelection(currentDate);
  return (
    <Screen title={t('prayer.links.prayerLog')}>
      <PrayerMonth selectedDate={date} onSelectDate={selectDate} />
      <Deferred>
        <DayChecks date={date} />
      </Deferred>
    </Screen>
  );
}
