import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK, listWeeksOfMonth } from '../../calendar/weeks';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';
import { toIsoMonth, type IsoDate, type IsoMonth } from '../../time/isoDate';
import { Text } from '../ui/Text';
import { COLUMN_WIDTH, DayCell, GRID_MAX_FONT_SCALE } from './DayCell';

interface MonthGridProps {
  month: IsoMonth;
  today: IsoDate;
  /** With it the days are radio buttons; without it, plain buttons. */
  selectedDate?: IsoDate;
  onSelectDate: (date: IsoDate) => void;
  isDateDisabled?: (date: IsoDate) => boolean;
  /** Spoken after the date. It must say what `renderDayContent` shows. */
  getDayLabel: (date: IsoDate) => string | undefined;
  /** Drawn below the day's number, at most 40 points wide. */
  renderDayContent: (date: IsoDate) => ReactNode;
}

/**
 * A Gregorian month. Render it on the page, not in a `Card`: on a narrow
 * screen it extends into the gutter to keep each day 44 points wide.
 */
export function MonthGrid({
  month,
  today,
  selectedDate,
  onSelectDate,
  isDateDisabled,
  getDayLabel,
  renderDayContent,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const locale = useAppSelector(selectFormatLocale);
  const weeks = useMemo(
    () => listWeeksOfMonth(month, locale.tag),
    [month, locale.tag],
  );

  function getSpokenLabel(date: IsoDate): string {
    return [
      formatDate(date, 'weekdayDayMonth', locale),
      date === today && t('common.today'),
      getDayLabel(date),
    ]
      .filter(Boolean)
      .join(', ');
  }

  // Keys are positions, so that a change of month updates the cells instead of remounting them.
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0].map((date, columnIndex) => (
          <Text
            key={columnIndex}
            variant="caption"
            weight="600"
            color="secondaryText"
            align="center"
            maxScale={GRID_MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(date, 'weekdayShort', locale)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) =>
            toIsoMonth(date) === month ? (
              <DayCell
                key={columnIndex}
                date={date}
                label={getSpokenLabel(date)}
                isToday={date === today}
                isSelected={selectedDate ? date === selectedDate : undefined}
                disabled={isDateDisabled?.(date)}
                onPress={() => onSelectDate(date)}
              >
                {renderDayContent(date)}
              </DayCell>
            ) : (
              <View key={columnIndex} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'center',
    width: '100%',
    minWidth: DAYS_PER_WEEK * MIN_TOUCH_SIZE,
  },
  weekdays: { paddingBottom: SPACING.sm },
  week: { flexDirection: 'row' },
  column: { width: COLUMN_WIDTH },
});
