import { useEffect, useMemo, useState, type ReactElement } from 'react';
import {
  Animated,
  Easing,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useReducedMotion } from '../../components/ui/useReducedMotion';
import { useColors } from '../../theme/theme';
import { GUTTER, MOTION_DURATION_MS, SPACING } from '../../theme/tokens';
import { DialFace } from './DialFace';

const MAX_SIZE = 400;
const MAX_WINDOW_HEIGHT_FRACTION = 0.38;

interface DialProps {
  bearing: number;
  /** Unwrapped degrees from true north. */
  heading: number;
  isAligned: boolean;
}

/** Hidden from screen readers, which get the same information in words. */
export function Dial({ bearing, heading, isAligned }: DialProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const size = Math.min(
    width - 2 * GUTTER,
    height * MAX_WINDOW_HEIGHT_FRACTION,
    MAX_SIZE,
  );
  const [animatedHeading] = useState(() => new Animated.Value(heading));
  const rotate = useMemo(
    () =>
      animatedHeading.interpolate({
        inputRange: [0, 360],
        outputRange: ['0deg', '-360deg'],
      }),
    [animatedHeading],
  );

  useEffect(() => {
    Animated.timing(animatedHeading, {
      toValue: heading,
      duration: isMotionReduced ? 0 : MOTION_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    }).start();
  }, [animatedHeading, heading, isMotionReduced]);

  return (
    <View aria-hidden style={styles.dial}>
      <Svg width={18} height={12} viewBox="0 0 18 12">
        <Path
          d="M9 0L18 12H0Z"
          fill={isAligned ? colors.accent : colors.text}
        />
      </Svg>
      <Animated.View testID="qibla-dial" style={{ transform: [{ rotate }] }}>
        <DialFace size={size} bearing={bearing} isAligned={isAligned} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotated face must not cover the content around it.
  dial: { alignItems: 'center', gap: SPACING.xs, overflow: 'hidden' },
});
