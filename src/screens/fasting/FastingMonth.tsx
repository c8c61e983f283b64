import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRamadanDate } from '../../calendar/hijri';
import { selectHijriConfig } from '../../calendar/selectors';
import { LogMonth } from '../../components/dailyLog/LogMonth';
import { useDateSelection } from '../../components/time/useDateSelection';
import { selectCityDate } from '../../prayer/selectors';
import { selectMonthStatuses } from '../../ramadan/selectors';
import { fastingDaysTable } from '../../ramadan/tables';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { toIsoMonth, type IsoDate } from '../../time/isoDate';
import { getStatusLabel } from './statusLabel';
import { StatusLegend } from './StatusLegend';
import { StatusMark, type MarkKind } from './StatusMark';
import { StatusSheet } from './StatusSheet';

export function FastingMonth(): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectCityDate);
  const config = useAppSelector(selectHijriConfig);
  const [month, setMonth] = useDateSelection(toIsoMonth(today));
  const [editedDate, setEditedDate] = useState<IsoDate | null>(null);
  const statuses = useAppSelector(state => selectMonthStatuses(state, month));

  function getMarkKind(date: IsoDate): MarkKind {
    const status = statuses[date];
    return status === 'unmarked' && isRamadanDate(date, config)
      ? 'ramadan'
      : status;
  }

  function getDayLabel(date: IsoDate): string | undefined {
    const kind = getMarkKind(date);
    if (kind === 'ramadan') {
      return t('calendar.months.ramadan');
    }
    return kind === 'unmarked'
      ? undefined
      : getStatusLabel(t, kind, date, config);
  }

  return (
    <View style={styles.month}>
      <LogMonth
        table={fastingDaysTable}
        month={month}
        loadFailedMessage={t('ramadan.loadFailed')}
        onChangeMonth={setMonth}
        onSelectDate={setEditedDate}
        getDayLabel={getDayLabel}
        renderDayContent={date => <StatusMark kind={getMarkKind(date)} />}
      />
      <StatusLegend visibleKinds={Object.keys(statuses).map(getMarkKind)} />
      {editedDate !== null && (
        <StatusSheet date={editedDate} onClose={() => setEditedDate(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { gap: SPACING.sm },
});
