import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LogMonth } from '../../components/dailyLog/LogMonth';
import { selectCurrentPrayerDate } from '../../prayer/selectors';
import { selectPrayerLogMonth } from '../../prayerLog/selectors';
import { prayerLogTable } from '../../prayerLog/tables';
import { useAppSelector } from '../../state/hooks';
import {
  getFirstDateOfMonth,
  toIsoMonth,
  type IsoDate,
  type IsoMonth,
} from '../../time/isoDate';
import { PrayerDots } from './PrayerDots';

interface PrayerMonthProps {
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

export function PrayerMonth({
  selectedDate,
  onSelectDate,
}: PrayerMonthProps): ReactElement {
  const { t } = useTranslation();
  const currentDate = useAppSelector(selectCurrentPrayerDate);
  const selectedMonth = toIsoMonth(selectedDate);
  const days = useAppSelector(state =>
    selectPrayerLogMonth(state, selectedMonth),
  );

  function getDayLabel(date: IsoDate): string {
    const day = days[date];
    const labels: string[] = [];
    if (day?.isExcused) {
      labels.push(t('prayerLog.excused'));
    }
    if (day && day.prayers.length > 0) {
      labels.push(t('prayerLog.prayerCount', { count: day.prayers.length }));
    }
    return labels.join(', ');
  }

  function selectMonth(month: IsoMonth): void {
    onSelectDate(
      month === toIsoMonth(currentDate)
        ? currentDate
        : getFirstDateOfMonth(month),
    );
  }

  return (
    <LogMonth
      table={prayerLogTable}
      month={selectedMonth}
      selectedDate={selectedDate}
      loadFailedMessage={t('prayerLog.loadFailed')}
      onChangeMonth={selectMonth}
      onSelectDate={onSelectDate}
      getDayLabel={getDayLabel}
      renderDayContent={date => <PrayerDots day={days[date]} />}
    />
  );
}
