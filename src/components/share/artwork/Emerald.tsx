import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import {
  createCirclePath,
  createRosettePath,
  createStarPath,
  type Point,
} from './geometry';
import { Glow, GradientFill } from './gradients';

function createMedallionPath(center: Point): string {
  return [
    createStarPath(center, 20),
    createRosettePath(center, 26, 50, 12),
    createCirclePath(center, 26),
    createCirclePath(center, 53),
    createStarPath(center, 76, { tipCount: 24, innerRatio: 0.7 }),
    createCirclePath(center, 76),
    createCirclePath(center, 80),
    createRosettePath(center, 80, 102, 24),
    createRosettePath(center, 92, 120, 24),
  ].join('');
}

const MEDALLIONS =
  createMedallionPath([180, 630]) + createMedallionPath([180, -56]);

export function Emerald(): ReactElement {
  return (
    <>
      <GradientFill colors={['#0B3A30', '#124D3D', '#06241F']} />
      <Glow center={[60, 170]} radius={360} color="#23775A" opacity={0.6} />
      <Glow center={[360, 560]} radius={300} color="#0E5F63" opacity={0.6} />
      <Path
        d={MEDALLIONS}
        fill="#E9C987"
        fillOpacity={0.08}
        fillRule="evenodd"
        stroke="#E9C987"
        strokeOpacity={0.7}
        strokeWidth={0.7}
      />
    </>
  );
}
