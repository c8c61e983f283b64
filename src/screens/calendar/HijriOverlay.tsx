import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GRID_MAX_FONT_SCALE } from '../../components/calendar/DayCell';
import { Text } from '../../components/ui/Text';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

interface HijriOverlayProps {
  hijriDay: number;
  hasEvent: boolean;
}

/** The Hijri day and the event dot below a day's number. */
export function HijriOverlay({
  hijriDay,
  hasEvent,
}: HijriOverlayProps): ReactElement {
  const styles = useStyles();
  const isMonthStart = hijriDay === 1;
  return (
    <>
      <Text
        variant="caption"
        color={isMonthStart ? 'accent' : 'secondaryText'}
        weight={isMonthStart ? '700' : '400'}
        maxScale={GRID_MAX_FONT_SCALE}
        tabular
      >
        {hijriDay}
      </Text>
      <View style={[styles.dot, hasEvent && styles.visibleDot]} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  dot: { width: 5, height: 5, marginTop: 1, borderRadius: RADIUS.pill },
  visibleDot: { backgroundColor: colors.accent },
}));
