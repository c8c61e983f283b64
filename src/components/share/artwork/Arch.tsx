import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import {
  createRange,
  createReflectionPath,
  createStarPath,
  listGridPoints,
  MIRROR_TRANSFORM,
} from './geometry';
import { Glow, GradientFill } from './gradients';

const PLASTER = '#F6DFC0';
const DARK_CLAY = '#7D3524';

const OPENING =
  'M24 640V156C24 104 62 86 104 72C140 60 168 50 180 28C192 50 220 60 256 72C298 86 336 104 336 156V640Z';
const WALL_PATTERN = listGridPoints(30)
  .map(center => createStarPath(center, 15))
  .join('');
const SEA = 'M24 520H336V640H24Z';
const HEADLANDS =
  'M24 520V494C50 488 70 506 92 510S120 518 132 520ZM336 520V502C312 498 290 514 250 520Z';
const REFLECTION = createReflectionPath([180, 522], 56);
const COLUMN = 'M13 156H35V161L30 172V574H18V172L13 161Z';
const COLUMN_LINES = 'M13 161H35M18 172H30M18 176H30M22 182V568M26 182V568';
const BALUSTRADE = `M0 580H360V640H0Z${createRange(10)
  .map(index => `M${36 + index * 30} 632v-24c0-9 6-10 9-16c3 6 9 7 9 16v24Z`)
  .join('')}`;

export function Arch(): ReactElement {
  return (
    <>
      <GradientFill colors={['#BC6240', '#9A452D']} />
      <Path
        d={WALL_PATTERN}
        fill="none"
        stroke={PLASTER}
        strokeOpacity={0.45}
        strokeWidth={0.8}
      />
      <Path d={OPENING} fill="none" stroke={DARK_CLAY} strokeWidth={22} />
      <Path d={OPENING} fill="none" stroke={PLASTER} strokeWidth={15} />
      <Path d={OPENING} fill="none" stroke="#C98A5E" strokeWidth={5} />
      <GradientFill
        path={OPENING}
        colors={['#BFDFE2', '#E6F1EA', '#FFF6E4', '#FFDDB0', '#FFC890']}
      />
      <Glow center={[180, 516]} radius={120} color="#FFF6D8" />
      <Circle cx={180} cy={516} r={20} fill="#F6AE62" />
      <Path d={HEADLANDS} fill="#9DB0AE" />
      <GradientFill path={SEA} colors={['#8CC3BE', '#3C9299', '#1F6878']} />
      <Path d={REFLECTION} fill="#FFEBC2" />
      {['translate(0 0)', MIRROR_TRANSFORM].map(transform => (
        <G
          key={transform}
          transform={transform}
          stroke="#C98A5E"
          strokeWidth={0.7}
        >
          <Path d={COLUMN} fill={PLASTER} />
          <Path d={COLUMN_LINES} fill="none" />
        </G>
      ))}
      <Path d={BALUSTRADE} fill={DARK_CLAY} fillRule="evenodd" />
      <GradientFill path="M0 573H360V582H0Z" colors={[PLASTER, '#DDAE80']} />
    </>
  );
}
