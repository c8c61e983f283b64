import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import {
  createRange,
  createRosettePath,
  createStarPath,
  MIRROR_TRANSFORM,
  type Point,
} from './geometry';
import { Glow, GradientFill } from './gradients';

const GOLD = '#B98F45';
const PALE_GOLD = '#F1DCA7';
const LAPIS = '#213F6B';

const MEDALLION_CENTER: Point = [180, 546];
const MEDALLION_LAYERS = [
  { path: createRosettePath(MEDALLION_CENTER, 29, 41, 16), fill: PALE_GOLD },
  { path: createRosettePath(MEDALLION_CENTER, 23, 33, 16), fill: LAPIS },
  { path: createRosettePath(MEDALLION_CENTER, 9, 20, 8), fill: PALE_GOLD },
  { path: createStarPath(MEDALLION_CENTER, 7), fill: '#A8442F' },
];
const FLOURISH =
  'M134 546C124 534 112 538 104 546C112 554 124 558 134 546ZM100 546l-4-4-4 4 4 4ZM90 545.4L52 546L90 546.6Z';

const CORNER =
  'M24 24H84C78 34 68 30 64 40C61 48 62 54 60 60C54 62 48 61 40 64C30 68 34 78 24 84Z';
const CORNER_FLOWER = createRosettePath([41, 41], 4, 11, 8);
const CORNER_TRANSFORMS = [
  'translate(0 0)',
  MIRROR_TRANSFORM,
  'translate(0 640) scale(1 -1)',
  'rotate(180 180 320)',
];

const BORDER_STARS = [
  ...createRange(40).flatMap((index): Point[] => [
    [17, 17 + (index * 606) / 39],
    [343, 17 + (index * 606) / 39],
  ]),
  ...createRange(22).flatMap((index): Point[] => [
    [17 + (index * 326) / 21, 17],
    [17 + (index * 326) / 21, 623],
  ]),
]
  .map(center => createStarPath(center, 4.2, { tipCount: 4, innerRatio: 0.45 }))
  .join('');

export function Manuscript(): ReactElement {
  return (
    <>
      <GradientFill colors={['#F2E6CB', '#EDDDBC']} />
      <Glow center={[180, 300]} radius={460} color="#FFFBF0" />
      <G fill="none" stroke={GOLD}>
        <Rect x={10} y={10} width={340} height={620} strokeWidth={1.2} />
        <Rect x={24} y={24} width={312} height={592} strokeWidth={1.2} />
        <Rect x={27} y={27} width={306} height={586} strokeWidth={0.4} />
      </G>
      <Path d={BORDER_STARS} fill={GOLD} />
      {CORNER_TRANSFORMS.map(transform => (
        <G key={transform} transform={transform}>
          <Path d={CORNER} fill={LAPIS} stroke={GOLD} strokeWidth={1.2} />
          <Path d={CORNER_FLOWER} fill={PALE_GOLD} />
        </G>
      ))}
      <Path d={FLOURISH} fill={GOLD} />
      <Path d={FLOURISH} fill={GOLD} transform={MIRROR_TRANSFORM} />
      {MEDALLION_LAYERS.map(({ path, fill }, index) => (
        <Path
          key={index}
          d={path}
          fill={fill}
          stroke={GOLD}
          strokeWidth={0.8}
        />
      ))}
    </>
  );
}
