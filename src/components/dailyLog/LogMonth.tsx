import {
  useCallback,
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectCityDate } from '../../prayer/selectors';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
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
import { Notice } from '../ui/Notice';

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
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useAppSelector(selectFormatLocale);
  const today = useAppSelector(selectCityDate);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const hasNextMonth = month < toIsoMonth(today);

  const loadMonth = useCallback(async () => {
    const isLoaded = await dispatch(loadMonthRows(table, month));
    setHasLoadFailed(!isLoaded);
  }, [dispatch, table, month]);

  useEffect(() => {
    loadMonth();
  }, [loadMonth]);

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
      {hasLoadFailed && (
        <Notice
          tone="warning"
          message={loadFailedMessage}
          actions={[{ label: t('common.retry'), onPress: loadMonth }]}
        />
      )}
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
