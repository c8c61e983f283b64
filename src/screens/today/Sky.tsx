import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PrayerPeriod } from '../../prayer/types';
import type { SkyPalette } from '../../theme/skyPalettes';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../../theme/tokens';
import type { IsoDate } from '../../time/isoDate';
import { NextPrayer } from './NextPrayer';
import { SkyBackground } from './SkyBackground';
import { SkyHeader } from './SkyHeader';
import { SunAndMoon } from './SunAndMoon';

interface SkyProps {
  period: PrayerPeriod;
  palette: SkyPalette;
  date: IsoDate;
}

export function Sky({ period, palette, date }: SkyProps): ReactElement {
  return (
    <View style={[styles.sky, { backgroundColor: palette.top }]}>
      <SkyBackground palette={palette} />
      <View style={styles.content}>
        <SkyHeader date={date} tint={palette.text} />
        <SunAndMoon period={period.previous.name} />
        <NextPrayer period={period} tint={palette.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  content: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
