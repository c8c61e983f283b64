import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pager } from '../../components/time/Pager';
import { SwipeArea } from '../../components/time/SwipeArea';
import { useDateSelection } from '../../components/time/useDateSelection';
import { Deferred } from '../../components/ui/Deferred';
import { Notice } from '../../components/ui/Notice';
import { loadMonth, selectMonthSummary } from '../../lookingBack/monthSummary';
import { selectFormatLocale } from '../../settings/selectors';
import { selectDeviceDate } from '../../state/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { formatDate } from '../../time/format';
import { addMonths, getFirstDateOfMonth, toIsoMonth } from '../../time/isoDate';
import { DayDetails } from './DayDetails';
import { MoodGrid } from './MoodGrid';
import { MoodLegend } from './MoodLegend';

export function MonthView(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useAppSelector(selectFormatLocale);
  const today = useAppSelector(selectDeviceDate);
  const [selectedDate, setSelectedDate] = useDateSelection(today);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [isFirstLoadPending, setIsFirstLoadPending] = useState(true);
  const month = toIsoMonth(selectedDate);
  const currentMonth = toIsoMonth(today);
  const summary = useAppSelector(state => selectMonthSummary(state, month));

  useEffect(() => {
    if (!hasLoadFailed) {
      dispatch(loadMonth(month)).then(succeeded => {
        setHasLoadFailed(!succeeded);
        setIsFirstLoadPending(false);
      });
    }
  }, [dispatch, month, hasLoadFailed]);

  function stepMonth(direction: -1 | 1): void {
    const nextMonth = addMonths(month, direction);
    if (nextMonth <= currentMonth) {
      setHasLoadFailed(false);
      setSelectedDate(
        nextMonth === currentMonth ? today : getFirstDateOfMonth(nextMonth),
      );
    }
  }

  // Otherwise the grid would render again as each table arrives.
  if (isFirstLoadPending) {
    return null;
  }
  return (
    <>
      <Pager
        unit="month"
        title={formatDate(selectedDate, 'monthYear', locale)}
        hasNext={month < currentMonth}
        onStep={stepMonth}
      />
      {hasLoadFailed && (
        <Notice
          tone="warning"
          message={t('lookingBack.loadFailed')}
          actions={[
            {
              label: t('common.retry'),
              onPress: () => setHasLoadFailed(false),
            },
          ]}
        />
      )}
      <SwipeArea onStep={stepMonth}>
        <MoodGrid
          summary={summary}
          today={today}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
        />
      </SwipeArea>
      <MoodLegend summary={summary} />
      <Deferred>
        <DayDetails date={selectedDate} day={summary[selectedDate]} />
      </Deferred>
    </>
  );
}
