import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatHijriMonthRange } from '../../calendar/format';
import { findRamadanDates, toHijri } from '../../calendar/hijri';
import { Pager } from '../../components/time/Pager';
import { useDateSelection } from '../../components/time/useDateSelection';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { selectCityName } from '../../places/selectors';
import { calculatePrayerDay } from '../../prayer/calculatePrayerDay';
import { selectCityDate, selectPrayerConfig } from '../../prayer/selectors';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';
import { addMonths, listDatesOfMonth, toIsoMonth } from '../../time/isoDate';
import { ShareRamadanButton } from './ShareRamadanButton';
import { Timetable } from './Timetable';

export function MonthTableScreen({
  route: { params },
}: StackScreenProps<'MonthTable'>): ReactElement | null {
  const { t } = useTranslation();
  const config = useAppSelector(selectPrayerConfig);
  const cityName = useAppSelector(selectCityName);
  const today = useAppSelector(selectCityDate);
  const locale = useAppSelector(selectFormatLocale);
  const initialDate = params?.date ?? today;
  const [month, setMonth] = useDateSelection(
    toIsoMonth(today),
    toIsoMonth(initialDate),
  );
  const [isRamadan, setIsRamadan] = useState(params?.ramadan ?? false);
  if (!config) {
    return null;
  }

  const dates = isRamadan
    ? findRamadanDates(initialDate, config.hijri)
    : listDatesOfMonth(month);
  const firstDate = dates[0];
  const lastDate = dates[dates.length - 1];
  const hijriMonths = formatHijriMonthRange(
    t,
    toHijri(firstDate, config.hijri),
    toHijri(lastDate, config.hijri),
  );

  const currentMonthButton = month !== toIsoMonth(today) && (
    <IconButton
      icon="calendar"
      color="accent"
      label={t('prayer.month.current')}
      onPress={() => setMonth(toIsoMonth(today))}
    />
  );
  const controls = (
    <View style={styles.controls}>
      <View style={styles.rangeLine}>
        <ChipGroup label={t('prayer.month.range')}>
          <Chip
            label={t('prayer.month.month')}
            checked={!isRamadan}
            onPress={() => setIsRamadan(false)}
          />
          <Chip
            label={t('calendar.months.ramadan')}
            checked={isRamadan}
            onPress={() => setIsRamadan(true)}
          />
        </ChipGroup>
        <Text variant="callout" color="secondaryText" style={styles.city}>
          {cityName}
        </Text>
      </View>
      {isRamadan ? (
        <View style={styles.ramadanTitle}>
          <Text role="heading" variant="headline" align="center">
            {hijriMonths}
          </Text>
          <Text variant="footnote" color="secondaryText" align="center">
            {`${formatDate(firstDate, 'dayMonth', locale)} – ${formatDate(lastDate, 'long', locale)}`}
          </Text>
        </View>
      ) : (
        <Pager
          unit="month"
          title={formatDate(firstDate, 'monthYear', locale)}
          subtitle={hijriMonths}
          onStep={direction => setMonth(addMonths(month, direction))}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('prayer.month.title')}
      headerActions={
        isRamadan ? <ShareRamadanButton dates={dates} /> : currentMonthButton
      }
      scrollable={false}
    >
      <Timetable
        controls={controls}
        days={dates.map(date => calculatePrayerDay(date, config))}
        config={config}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
  },
  rangeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  city: { maxWidth: '100%' },
  ramadanTitle: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
