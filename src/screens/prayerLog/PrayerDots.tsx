import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PrayerLogDay } from '../../prayerLog/tables';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

const DOT_SIZE = 5;

/** One dot for each checked prayer and a dash for an excused day. Nothing marks an omission. */
export const PrayerDots = memo(function PrayerDotsContent({
  day,
}: {
  day: PrayerLogDay | undefined;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.marks}>
      {day?.prayers.map(prayer => (
        <View key={prayer} style={styles.dot} />
      ))}
      {day?.isExcused && <View style={styles.dash} />}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  marks: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: 11,
    maxWidth: 40,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  dash: {
    flexShrink: 1,
    width: 14,
    height: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
}));
