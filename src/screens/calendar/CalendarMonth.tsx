import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listEventsInRange, type EventOccurrence } from '../../calendar/events';
import { formatHijriDate, formatHijriMonthRange } from '../../calendar/format';
import { toHijri } from '../../calendar/hijri';
import {
  selectCalendarEvents,
  selectHijriConfig,
} from '../../calendar/selectors';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { Pager } from '../../components/time/Pager';
import { SwipeArea } from '../../components/time/SwipeArea';
import { selectFormatLocale, selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';
import {
  addDays,
  addMonths,
  getFirstDateOfMonth,
  toIsoMonth,
  type IsoDate,
} from '../../time/isoDate';
import { HijriOverlay } from './HijriOverlay';

interface CalendarMonthProps {
  today: IsoDate;
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

/** The month of `selectedDate`, with its Hijri days and events. */
export const CalendarMonth = memo(function CalendarMonthContent({
  today,
  selectedDate,
  onSelectDate,
}: CalendarMonthProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const locale = useAppSelector(selectFormatLocale);
  const config = useAppSelector(selectHijriConfig);
  const events = useAppSelector(selectCalendarEvents);
  const month = toIsoMonth(selectedDate);
  const firstDate = getFirstDateOfMonth(month);
  const lastDate = addDays(getFirstDateOfMonth(addMonths(month, 1)), -1);
  const occurrences = useMemo(
    () => listEventsInRange(firstDate, lastDate, config, events),
    [firstDate, lastDate, config, events],
  );

  function handleStep(direction: -1 | 1): void {
    const targetMonth = addMonths(month, direction);
    onSelectDate(
      targetMonth === toIsoMonth(today)
        ? today
        : getFirstDateOfMonth(targetMonth),
    );
  }

  function getOccurrences(date: IsoDate): EventOccurrence[] {
    return occurrences.filter(occurrence => occurrence.date === date);
  }

  function getDayLabel(date: IsoDate): string {
    const eventLabels = getOccurrences(date).map(({ names, isEve }) =>
      isEve
        ? t('calendar.eveLabel', { name: names[language] })
        : names[language],
    );
    return [formatHijriDate(t, toHijri(date, config)), ...eventLabels].join(
      ', ',
    );
  }

  return (
    <View style={styles.month}>
      <Pager
        unit="month"
        title={formatDate(firstDate, 'monthYear', locale)}
        subtitle={formatHijriMonthRange(
          t,
          toHijri(firstDate, config),
          toHijri(lastDate, config),
        )}
        onStep={handleStep}
      />
      <SwipeArea onStep={handleStep}>
        <MonthGrid
          month={month}
          today={today}
          selectedDate={selectedDate}
          onSelectDate={onSelectDate}
          getDayLabel={getDayLabel}
          renderDayContent={date => (
            <HijriOverlay
              hijriDay={toHijri(date, config).day}
              hasEvent={getOccurrences(date).length > 0}
            />
          )}
        />
      </SwipeArea>
    </View>
  );
});

const styles = StyleSheet.create({
  month: { gap: SPACING.md },
});
