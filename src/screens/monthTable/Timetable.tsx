import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Divider } from '../../components/ui/Divider';
import { useIsLargeText } from '../../components/ui/fontScale';
import { useBottomInset } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { selectCityDate } from '../../prayer/selectors';
import type { PrayerConfig, PrayerDay } from '../../prayer/types';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { GUTTER, SPACING } from '../../theme/tokens';
import { GridHeader, GridRow, MIN_GRID_WIDTH } from './Grid';
import { StackedRow } from './StackedRow';
import { createTimetableRows, formatLegend } from './timetableRow';

const VISIBLE_ROWS_BEFORE_TODAY = 3;

interface TimetableProps {
  /** Fixed above a grid; scrolls with stacked rows, which need the height. */
  controls: ReactElement;
  days: PrayerDay[];
  config: PrayerConfig;
}

export function Timetable({
  controls,
  days,
  config,
}: TimetableProps): ReactElement {
  const { t } = useTranslation();
  const locale = useAppSelector(selectFormatLocale);
  const today = useAppSelector(selectCityDate);
  const bottomInset = useBottomInset();
  const { width } = useSafeAreaFrame();
  const isLargeText = useIsLargeText();
  const rows = createTimetableRows(t, days, today, config, locale);
  const legend = (
    <Text
      variant="footnote"
      color="secondaryText"
      align="center"
      style={styles.legend}
    >
      {formatLegend(t, rows, config)}
    </Text>
  );

  if (isLargeText || width < MIN_GRID_WIDTH) {
    return (
      <FlashList
        tabIndex={0}
        data={rows}
        renderItem={({ item }) => <StackedRow row={item} />}
        ListHeaderComponent={controls}
        ListFooterComponent={legend}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    );
  }

  const todayIndex = rows.findIndex(row => row.isToday);
  return (
    <>
      {controls}
      <GridHeader method={config.method} />
      <Divider />
      <FlashList
        // Remounting applies initialScrollIndex to each new range of dates.
        key={days[0].date}
        tabIndex={0}
        data={rows}
        initialScrollIndex={Math.max(0, todayIndex - VISIBLE_ROWS_BEFORE_TODAY)}
        renderItem={({ item }) => <GridRow row={item} />}
        ItemSeparatorComponent={Divider}
      />
      <Divider />
      <View style={{ marginBottom: bottomInset }}>{legend}</View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
