import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { SkyPeriod } from '../../theme/skyPalettes';

const WIDTH = 340;
const HEIGHT = 72;
const LIGHT_COLOR = '#FFF8E1';
const CRESCENT = 'M13 5A14 14 0 1 1-3-13.7 12.5 12.5 0 0 0 13 5Z';

/** Each is [x, y, radius]. */
const STARS = [
  [14, 44, 1],
  [52, 18, 1.3],
  [88, 58, 0.9],
  [121, 28, 1.1],
  [152, 64, 0.8],
  [168, 12, 0.9],
  [228, 52, 1.3],
  [244, 14, 0.8],
  [318, 62, 1],
  [330, 16, 1.2],
];

const SCENES: Record<
  SkyPeriod,
  { x: number; y: number; starOpacity?: number }
> = {
  fajr: { x: 286, y: 38, starOpacity: 0.4 },
  sunrise: { x: 110, y: 40 },
  dhuhr: { x: 190, y: 32 },
  asr: { x: 282, y: 40 },
  maghrib: { x: 196, y: 44, starOpacity: 0.5 },
  isha: { x: 276, y: 32, starOpacity: 0.85 },
};

/** Has its own band of the sky, so that it is never behind text. */
export function SunAndMoon({ period }: { period: SkyPeriod }): ReactElement {
  const { x, y, starOpacity } = SCENES[period];
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {starOpacity === undefined ? (
          <G fill={LIGHT_COLOR}>
            <Circle cx={x} cy={y} r={31} opacity={0.14} />
            <Circle cx={x} cy={y} r={23} opacity={0.28} />
            <Circle cx={x} cy={y} r={15} />
          </G>
        ) : (
          <G fill={LIGHT_COLOR}>
            {STARS.map(([starX, starY, radius]) => (
              <Circle
                key={starX}
                cx={starX}
                cy={starY}
                r={radius}
                opacity={starOpacity}
              />
            ))}
            <Path d={CRESCENT} transform={`translate(${x} ${y})`} />
          </G>
        )}
      </Svg>
    </View>
  );
}
