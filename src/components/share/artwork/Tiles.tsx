import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import {
  createCirclePath,
  createRosettePath,
  createStarPath,
  listGridPoints,
} from './geometry';
import { GradientFill } from './gradients';

const TILE_SIZE = 60;
const IVORY = '#F8F3E4';
const GOLD = '#E3B65C';

const STAR_CENTERS = listGridPoints(TILE_SIZE);
const CROSS_CENTERS = listGridPoints(TILE_SIZE, TILE_SIZE / 2);

// Eight-pointed stars that touch at their tips leave a cross between every four.
const STARS = STAR_CENTERS.map(center =>
  createStarPath(center, TILE_SIZE / 2),
).join('');
const INNER_STARS = STAR_CENTERS.map(center =>
  createStarPath(center, 23.5),
).join('');
const FLOWERS = STAR_CENTERS.map(center =>
  createRosettePath(center, 6, 16, 8),
).join('');
const FLOWER_CENTERS = STAR_CENTERS.map(center =>
  createCirclePath(center, 4),
).join('');
const CROSS_INLAYS = CROSS_CENTERS.map(center =>
  createStarPath(center, 17, { tipCount: 4, innerRatio: 0.25 }),
).join('');

const PANEL =
  'M44 76H316A20 20 0 0 0 336 96V484A20 20 0 0 0 316 504H44A20 20 0 0 0 24 484V96A20 20 0 0 0 44 76Z';

export function Tiles(): ReactElement {
  return (
    <>
      <GradientFill colors={['#2BA3AC', '#1B8496']} />
      <Path d={STARS} fill="#1B418F" stroke={IVORY} strokeWidth={1.8} />
      <Path d={INNER_STARS} fill="none" stroke="#7FC4DA" strokeWidth={0.7} />
      <Path d={FLOWERS} fill={IVORY} />
      <Path d={FLOWER_CENTERS} fill="#C8503A" />
      <Path d={CROSS_INLAYS} fill={GOLD} />
      <Path
        d={PANEL}
        fill="none"
        stroke="#0E2358"
        strokeWidth={13}
        strokeLinejoin="round"
      />
      <GradientFill path={PANEL} colors={['#14306F', '#0E2358']} />
      <Path d={PANEL} fill="none" stroke={GOLD} strokeWidth={1.2} />
    </>
  );
}
