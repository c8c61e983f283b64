import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../theme/theme';

const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;
const LABEL_INSET_FRACTION = 0.08;
const TICK_OUTER_RADIUS = 141;

function buildTickPath(stepDegrees: number, length: number): string {
  const innerRadius = TICK_OUTER_RADIUS - length;
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const radians = (index * stepDegrees * Math.PI) / 180;
    const x = Math.sin(radians);
    const y = -Math.cos(radians);
    const [start, end] = [innerRadius, TICK_OUTER_RADIUS].map(
      radius => `${(x * radius).toFixed(2)} ${(y * radius).toFixed(2)}`,
    );
    return `M${start}L${end}`;
  }).join('');
}

const MINOR_TICKS = buildTickPath(5, 5);
const MAJOR_TICKS = buildTickPath(30, 11);

interface DialFaceProps {
  size: number;
  bearing: number;
  isAligned: boolean;
}

/** The compass card with north up. Memoized, because readings only rotate it. */
export const DialFace = memo(function DialFaceContent({
  size,
  bearing,
  isAligned,
}: DialFaceProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View>
      <Svg width={size} height={size} viewBox="-150 -150 300 300">
        <Circle
          r={148}
          fill={isAligned ? colors.accentWash : colors.card}
          stroke={isAligned ? colors.accent : colors.hairline}
          strokeWidth={3}
        />
        <Path d={MINOR_TICKS} stroke={colors.outline} strokeWidth={0.75} />
        <Path
          d={MAJOR_TICKS}
          stroke={colors.secondaryText}
          strokeWidth={1.75}
          strokeLinecap="round"
        />
        <G fill="none" stroke={colors.accent} strokeOpacity={0.18}>
          <Circle r={51} />
          <Path d="M-36 -36H36V36H-36ZM0 -51L51 0L0 51L-51 0Z" />
        </G>
        <Needle bearing={bearing} />
      </Svg>
      {CARDINAL_POINTS.map((point, index) => (
        <View
          key={point}
          style={[
            StyleSheet.absoluteFill,
            {
              paddingTop: size * LABEL_INSET_FRACTION,
              transform: [{ rotate: `${index * 90}deg` }],
            },
          ]}
        >
          <Text
            variant="callout"
            weight={point === 'north' ? '700' : '500'}
            color={point === 'north' ? 'text' : 'secondaryText'}
            align="center"
            maxScale={1}
          >
            {t(`qibla.cardinal.${point}`)}
          </Text>
        </View>
      ))}
    </View>
  );
});

/** An arrow with the Kaaba at its tip. */
function Needle({ bearing }: { bearing: number }): ReactElement {
  const colors = useColors();
  return (
    <G transform={`rotate(${bearing})`}>
      <Path d="M-7 0L0 34L7 0Z" fill={colors.outline} />
      <Path d="M-7 0L0 -66L7 0Z" fill={colors.accent} />
      <Circle r={7} fill={colors.card} stroke={colors.accent} strokeWidth={3} />
      <G transform="translate(0 -83)">
        <Circle r={20} fill={colors.accent} />
        <Path d="M0 -13L11 -8.5V8L0 13L-11 8V-8.5Z" fill={colors.onAccent} />
        <G fill="none" stroke={colors.accent}>
          <Path d="M-11 -8.5L0 -4L11 -8.5M0 -4V13" />
          <Path d="M-12 -4L0 1L12 -4" strokeWidth={2.25} />
        </G>
      </G>
    </G>
  );
}
