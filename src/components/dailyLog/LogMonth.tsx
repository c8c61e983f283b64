import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectCityDate } from '../../prayer/selectors';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { loadMonthRows } from '../../storage/monthRows';
import type { Table } from '../../storage/table';
import { SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';
import {
  addMonths,
  getFirstDateOfMonth,
  toIsoMonth,
  type IsoMonth,
} from '../../time/isoDate';
import { MonthGrid } from '../calendar/MonthGrid';
import { Pager } from '../time/Pager';
import { SwipeArea } from '../time/SwipeArea';
import { LogLoader } from './LogLoader';

type GridProps = Omit<
  ComponentProps<typeof MonthGrid>,
  'today' | 'isDateDisabled'
>;

interface LogMonthProps extends GridProps {
  /** Keyed by date, and loaded month by month. */
  table: Table;
  loadFailedMessage: string;
  onChangeMonth: (month: IsoMonth) => void;
}

/** A pageable month of a daily log. Dates after the city's today are disabled. */
export function LogMonth({
  table,
  month,
  loadFailedMessage,
  onChangeMonth,
  ...gridProps
}: LogMonthProps): ReactElement {
  const locale = useAppSelector(selectFormatLocale);
  const today = useAppSelector(selectCityDate);
  const hasNextMonth = month < toIsoMonth(today);
  const loadThunk = useMemo(() => loadMonthRows(table, month), [table, month]);

  function stepMonth(direction: -1 | 1): void {
    if (direction === -1 || hasNextMonth) {
      onChangeMonth(addMonths(month, direction));
    }
  }

  return (
    <View style={styles.month}>
      <Pager
        unit="month"
        title={formatDate(getFirstDateOfMonth(month), 'monthYear', locale)}
        hasNext={hasNextMonth}
        onStep={stepMonth}
      />
      <LogLoader loadThunk={loadThunk} failureMessage={loadFailedMessage} />
      <SwipeArea onStep={stepMonth}>
        <MonthGrid
          month={month}
          today={today}
          isDateDisabled={date => date > today}
          {...gridProps}
        />
      </SwipeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { gap: SPACING.sm },
});
