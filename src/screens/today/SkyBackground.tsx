import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { SkyPalette } from '../../theme/skyPalettes';

const FAR_HILLS = 'M0 84C16 80 28 82 44 78S72 66 86 68 96 71 100 70V100H0Z';
const NEAR_HILLS = 'M0 78C14 76 26 88 48 88S80 79 100 82V100H0Z';

export function SkyBackground({
  palette,
}: {
  palette: SkyPalette;
}): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id="todaySky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.top} />
            <Stop offset="0.85" stopColor={palette.bottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill="url(#todaySky)" />
        <Path d={FAR_HILLS} fill={palette.hills} opacity={0.45} />
        <Path d={NEAR_HILLS} fill={palette.hills} opacity={0.75} />
      </Svg>
    </View>
  );
}
