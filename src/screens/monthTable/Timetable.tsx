import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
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
import {
  createTimetableRows,
  formatLegend,
  type TimetableRow,
} from './timetableRow';

const VISIBLE_ROWS_BEFORE_TODAY = 3;

/** Points rendered beyond the viewport. The default would mount the whole month at once. */
const DRAW_DISTANCE = 100;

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
  const gridRef = useRef<FlashListRef<TimetableRow>>(null);
  const firstDate = days[0].date;
  const scrolledDate = useRef(firstDate);
  const todayIndex = rows.findIndex(row => row.isToday);
  const firstVisibleIndex = Math.max(0, todayIndex - VISIBLE_ROWS_BEFORE_TODAY);

  // initialScrollIndex applies only to the first range of dates.
  useEffect(() => {
    if (scrolledDate.current !== firstDate) {
      scrolledDate.current = firstDate;
      gridRef.current?.scrollToIndex({
        index: firstVisibleIndex,
        animated: false,
      });
    }
  }, [firstDate, firstVisibleIndex]);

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

  return (
    <>
      {controls}
      <GridHeader method={config.method} />
      <Divider />
      <FlashList
        ref={gridRef}
        tabIndex={0}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={firstVisibleIndex}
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
