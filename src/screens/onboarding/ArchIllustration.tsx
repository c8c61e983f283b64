import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { SKY_PALETTES, type SkyPalette } from '../../theme/skyPalettes';
import { useAppColorScheme, useColors } from '../../theme/theme';

const ARCH_PATH = 'M70 220V120C70 72 118 52 160 24C202 52 250 72 250 120V220Z';
const FRAME_PATH = 'M60 220V120C60 66 114 44 160 12C206 44 260 66 260 120V220';
const SIDE_ARCHES_PATH =
  'M4 220V168C4 154 16 148 26 140C36 148 48 154 48 168V220M272 220V168C272 154 284 148 294 140C304 148 316 154 316 168V220M0 220H320';
const FAR_HILLS_PATH = 'M70 186Q104 164 146 182T250 170V220H70Z';
const NEAR_HILLS_PATH = 'M70 204Q150 188 250 206V220H70Z';

/** A dome between two half domes and two minarets. */
const MOSQUE_PATH =
  'M126 204V184A10 10 0 0 1 140 175A20 20 0 0 1 159 155L160 146L161 155A20 20 0 0 1 180 175A10 10 0 0 1 194 184V204ZM114 204V150L117 132L120 150V204ZM200 204V150L203 132L206 150V204Z';

const STARS = [
  { cx: 160, cy: 48, r: 1.3 },
  { cx: 128, cy: 66, r: 0.9 },
  { cx: 196, cy: 68, r: 1.1 },
  { cx: 100, cy: 94, r: 1.3 },
  { cx: 224, cy: 100, r: 0.9 },
  { cx: 86, cy: 130, r: 0.8 },
  { cx: 232, cy: 134, r: 1.2 },
];

/** The app icon's background, so that a BrandMark on it shows no tile. */
const BRAND_SKY: SkyPalette = {
  top: LIGHT_COLORS.accent,
  bottom: LIGHT_COLORS.accent,
  hills: DARK_COLORS.accent,
  text: LIGHT_COLORS.page,
};

interface ArchIllustrationProps {
  /** `night` has stars; `town` has a mosque in the morning sun. */
  scene: 'night' | 'town';
  /** Centered on the sky. */
  children?: ReactNode;
}

/** A sky seen through an arched window. It takes the height that the step leaves free. */
export function ArchIllustration({
  scene,
  children,
}: ArchIllustrationProps): ReactElement {
  const colors = useColors();
  const scheme = useAppColorScheme();
  const sky = scene === 'night' ? BRAND_SKY : SKY_PALETTES[scheme].sunrise;
  return (
    <View aria-hidden style={styles.container}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 8 320 216">
          <Defs>
            <LinearGradient id="archSky" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={sky.top} />
              <Stop offset={0.85} stopColor={sky.bottom} />
            </LinearGradient>
          </Defs>
          <Path d={ARCH_PATH} fill="url(#archSky)" />
          <Path d={FAR_HILLS_PATH} fill={sky.hills} opacity={0.5} />
          {scene === 'night' ? (
            STARS.map(star => (
              <Circle key={star.cx} {...star} fill={sky.text} opacity={0.8} />
            ))
          ) : (
            <Path d={MOSQUE_PATH} fill={DARK_COLORS.accentWash} />
          )}
          <Path d={NEAR_HILLS_PATH} fill={sky.hills} />
          <G fill="none" stroke={colors.accent} strokeLinejoin="round">
            <Path d={FRAME_PATH} opacity={0.5} />
            <Path d={SIDE_ARCHES_PATH} opacity={0.22} />
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 196,
    maxHeight: 320,
  },
});
