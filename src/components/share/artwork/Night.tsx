import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import {
  createCirclePath,
  createRange,
  createRidgePath,
  createStarPath,
  getNoise,
  VIEW_WIDTH,
  type Point,
} from './geometry';
import { Glow, GradientFill } from './gradients';

const STAR_CENTERS = createRange(420).map((index): Point => [
  getNoise(index + 1) * VIEW_WIDTH,
  getNoise(index + 900) * 550,
]);

function isBehindText([x, y]: Point): boolean {
  return x > 36 && x < 324 && y > 86 && y < 484;
}

function createStarFieldPath(centers: Point[]): string {
  return centers
    .map((center, index) =>
      createCirclePath(center, 0.35 + getNoise(index) ** 3 * 0.8),
    )
    .join('');
}

function createPinePath([x, y]: Point, height: number): string {
  return createRange(5)
    .map(tier => {
      const halfWidth = height * (0.07 + tier * 0.04);
      const top = y - height + tier * height * 0.16;
      return `M${x} ${top}l${halfWidth} ${height * (0.24 + tier * 0.04)}h${-2 * halfWidth}Z`;
    })
    .join('');
}

const DIM_STARS = createStarFieldPath(STAR_CENTERS.filter(isBehindText));
const BRIGHT_STARS = createStarFieldPath(
  STAR_CENTERS.filter(center => !isBehindText(center)),
);
const SPARKLE_CENTERS: Point[] = [
  [58, 58],
  [132, 34],
  [20, 214],
  [341, 300],
  [236, 498],
];
const SPARKLES = SPARKLE_CENTERS.map(center =>
  createStarPath(center, 5, { tipCount: 4, innerRatio: 0.2 }),
).join('');
const CRESCENT = 'M284 38A24 24 0 1 0 310 72A21.5 21.5 0 0 1 284 38Z';
const FAR_RIDGE = createRidgePath(
  [540, 508, 490, 530, 548, 532, 546, 506, 524],
  22,
);
const NEAR_RIDGE = createRidgePath([552, 570, 586, 574, 580, 552], 16);
const GROUND = createRidgePath([612, 622, 630, 622, 610], 6);
const PINES = createRange(31)
  .map(index => {
    const edgeProximity = Math.abs(index - 15) / 15;
    return createPinePath(
      [index * 12, 630],
      16 + edgeProximity ** 2 * 58 + getNoise(index + 5) * 22,
    );
  })
  .join('');

export function Night(): ReactElement {
  return (
    <>
      <GradientFill
        colors={[
          '#050A22',
          '#0A1538',
          '#11224E',
          '#183566',
          '#2A5A88',
          '#5C9CB0',
        ]}
      />
      <Glow center={[30, 150]} radius={250} color="#4B3A92" opacity={0.4} />
      <Glow center={[286, 62]} radius={110} color="#7F96D8" opacity={0.3} />
      <Path d={DIM_STARS} fill="#FFFFFF" fillOpacity={0.13} />
      <Path d={BRIGHT_STARS + SPARKLES} fill="#F3F1FF" fillOpacity={0.9} />
      <Path d={CRESCENT} fill="#FBEFC8" />
      <GradientFill
        path={FAR_RIDGE}
        colors={['#152C55', '#2E5B84', '#2E5B84']}
      />
      <GradientFill path={NEAR_RIDGE} colors={['#0E2145', '#1F4369']} />
      <Path d={GROUND} fill="#040A1C" />
      <Path d={PINES} fill="#040A1C" />
    </>
  );
}
