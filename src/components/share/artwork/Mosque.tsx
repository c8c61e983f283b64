import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import {
  createBirdPath,
  createRange,
  createReflectionPath,
  createRidgePath,
} from './geometry';
import { Glow, GradientFill } from './gradients';

const SILHOUETTE_COLOR = '#22102C';

// The building's origin is the middle of its base line.
function createDomePath(x: number, wallHeight: number, radius: number): string {
  const top = -wallHeight - radius * 0.8;
  return (
    `M${x - radius - 1} 0V${-wallHeight}h1a${radius} ${radius * 0.8} 0 0 1 ${2 * radius} 0h1V0Z` +
    `M${x - 1} ${top + 1}l1 ${-4 - radius * 0.3}l1 ${4 + radius * 0.3}Z`
  );
}

function createMinaretPath(x: number, height: number): string {
  const balconies = [0.5, 0.68].map(
    ratio => `M${x - 4} ${-height * ratio}h8v2l-2 3h-4l-2-3Z`,
  );
  return `M${x - 2.4} 0V${20 - height}l2.4-20l2.4 20V0Z${balconies.join('')}`;
}

function createWindowRowPath(
  count: number,
  y: number,
  spacing: number,
): string {
  return createRange(count)
    .map(
      index =>
        `M${(index - (count - 1) / 2) * spacing - 1.1} ${y}v-3q1.1-2.4 2.2 0v3Z`,
    )
    .join('');
}

const BUILDING = [
  createDomePath(0, 43, 26),
  ...[-1, 1].flatMap(side => [
    createDomePath(side * 29, 27, 16),
    createDomePath(side * 49, 17, 10),
    createDomePath(side * 71, 10, 7),
    createMinaretPath(side * 60, 104),
    createMinaretPath(side * 84, 82),
  ]),
].join('');
const WINDOWS =
  createWindowRowPath(7, -36, 6.5) + createWindowRowPath(9, -17, 9);
const FAR_SHORE = createRidgePath([566, 572, 576, 566, 560, 556], 8);
const QUAY = 'M104 588Q124 579 150 578H360V588Z';
const WATER = 'M0 586H360V640H0Z';
const REFLECTION = createReflectionPath([76, 588], 50);
const BIRDS = [
  createBirdPath([44, 512], 6),
  createBirdPath([64, 500], 4.5),
  createBirdPath([104, 520], 4),
].join('');

export function Mosque(): ReactElement {
  return (
    <>
      <GradientFill
        colors={[
          '#1C1440',
          '#2A184C',
          '#3C1C56',
          '#52215C',
          '#6C275E',
          '#88305C',
          '#A83E55',
          '#EE8A55',
          '#FFC877',
        ]}
      />
      <Glow center={[76, 562]} radius={100} color="#FFCF80" opacity={0.85} />
      <Circle cx={76} cy={560} r={21} fill="#FFEBB8" />
      <Path d={FAR_SHORE} fill="#94405A" />
      <GradientFill path={WATER} colors={['#B8555A', '#3A1A48']} />
      <Path d={REFLECTION} fill="#FFD592" />
      <Path
        d={BUILDING}
        transform="translate(240 586) scale(1 -0.5)"
        fill={SILHOUETTE_COLOR}
        fillOpacity={0.3}
      />
      <Path d={QUAY + BIRDS} fill={SILHOUETTE_COLOR} />
      <G transform="translate(240 582)">
        <Path d={BUILDING} fill={SILHOUETTE_COLOR} />
        <Path d={WINDOWS} fill="#FFC877" />
      </G>
    </>
  );
}
