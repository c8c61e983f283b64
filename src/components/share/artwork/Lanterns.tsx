import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import {
  createCirclePath,
  createRange,
  createStarPath,
  getNoise,
  VIEW_WIDTH,
  type Point,
} from './geometry';
import { Glow, GradientFill } from './gradients';

const BRASS = '#D9A652';

// A lantern's origin is the middle of its glass.
const GLASS = 'M-15-18H15L19-10L13 22H-13L-19-10Z';
const METALWORK =
  'M-17-18V-21H-13C-14-33-3-34 0-43C3-34 14-33 13-21H17V-18ZM-15 22H15V25H10L15 32H-15L-10 25H-15Z';
const FRAME = `${GLASS}M-6 22L-8-6Q-7-12 0-16Q7-12 8-6L6 22M-19-10L-8-6M19-10L8-6${createCirclePath([0, -46], 3)}`;
const FLAME = 'M0 0C5 7 4 13 0 13S-5 7 0 0Z';

const HANGING_LANTERNS: LanternProps[] = [
  { center: [42, 72], scale: 0.72 },
  { center: [94, 42], scale: 0.5 },
  { center: [314, 62], scale: 0.64 },
];
const STANDING_LANTERNS: LanternProps[] = [
  { center: [262, 566], scale: 1.45 },
  { center: [314, 586], scale: 0.95 },
];
const PENDANT_CENTERS: Point[] = [
  [136, 28],
  [226, 24],
  [268, 52],
];
const PENDANTS = PENDANT_CENTERS.map(center =>
  createStarPath(center, 6, { innerRatio: 0.55 }),
).join('');
const CORDS = [
  ...HANGING_LANTERNS.map(({ center }) => center),
  ...PENDANT_CENTERS,
]
  .map(([x, y]) => `M${x} 0V${y}`)
  .join('');
const DISTANT_LIGHTS = createRange(34)
  .map(index =>
    createCirclePath(
      [getNoise(index + 11) * VIEW_WIDTH, 500 + getNoise(index + 60) * 95],
      1 + getNoise(index + 200) ** 3 * 9,
    ),
  )
  .join('');

interface LanternProps {
  center: Point;
  scale: number;
}

function Lantern({ center: [x, y], scale }: LanternProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Glow center={[0, 0]} radius={90} color="#FF9F45" opacity={0.55} />
      <GradientFill path={GLASS} colors={['#F5A340', '#FFE6A3', '#FFC763']} />
      <Path d={FLAME} fill="#FFFDF0" />
      <Path d={FRAME} fill="none" stroke="#9A5F24" strokeWidth={1.4} />
      <GradientFill path={METALWORK} colors={[BRASS, '#A86C2A', '#8A5220']} />
    </G>
  );
}

export function Lanterns(): ReactElement {
  return (
    <>
      <GradientFill colors={['#340A16', '#5A1424', '#3A0C18']} />
      <Path d={DISTANT_LIGHTS} fill="#FFB866" fillOpacity={0.16} />
      <GradientFill path="M0 604H360V640H0Z" colors={['#2A0810', '#1A050B']} />
      <Path d={CORDS} stroke={BRASS} strokeWidth={0.6} />
      <Path d={PENDANTS} fill={BRASS} />
      {[...HANGING_LANTERNS, ...STANDING_LANTERNS].map((lantern, index) => (
        <Lantern key={index} {...lantern} />
      ))}
    </>
  );
}
