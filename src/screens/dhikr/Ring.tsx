import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useColors } from '../../theme/theme';

const RING_RADIUS = 48;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface RingProps {
  size: number;
  /** From 0 to 1, drawn clockwise from the top. */
  fraction: number;
  children: ReactNode;
}

export function Ring({ size, fraction, children }: RingProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <G transform="rotate(-90)" strokeWidth={3.5}>
          <Circle
            r={RING_RADIUS}
            fill={colors.card}
            stroke={colors.accentWash}
          />
          {fraction > 0 && (
            <Circle
              r={RING_RADIUS}
              fill="none"
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
