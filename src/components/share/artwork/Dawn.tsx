import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { createBirdPath, createRidgePath } from './geometry';
import { Glow, GradientFill } from './gradients';

const RIDGES = [
  {
    path: createRidgePath([490, 468, 496, 484, 506, 524, 512, 482, 494], 16),
    colors: ['#DDB0B8', '#FBD2B4', '#FBD2B4'],
  },
  {
    path: createRidgePath([512, 524, 502, 530, 544, 538, 520, 504], 16),
    colors: ['#B88FAC', '#EDB8AC', '#EDB8AC'],
  },
  {
    path: createRidgePath([532, 548, 566, 556, 572, 546, 558], 16),
    colors: ['#846C9C', '#C396AC', '#C396AC'],
  },
  {
    path: createRidgePath([590, 574, 596, 604, 582, 566], 14),
    colors: ['#524C80', '#8C7099'],
  },
  {
    path: createRidgePath([598, 618, 628, 618, 608], 12),
    colors: ['#2F3059', '#26284B'],
  },
];

const BIRDS = [
  createBirdPath([288, 62], 9),
  createBirdPath([310, 80], 6.5),
  createBirdPath([268, 84], 5),
].join('');

export function Dawn(): ReactElement {
  return (
    <>
      <GradientFill
        colors={[
          '#A9BFE6',
          '#CDD2EE',
          '#F0DDE6',
          '#FDE0CF',
          '#FCC59C',
          '#F9AE86',
        ]}
      />
      <Glow center={[226, 512]} radius={220} color="#FFF1C9" opacity={0.9} />
      <Glow center={[226, 512]} radius={90} color="#FFCB85" opacity={0.8} />
      <Circle cx={226} cy={512} r={25} fill="#FFFDF2" />
      {RIDGES.map((ridge, index) => (
        <GradientFill key={index} {...ridge} />
      ))}
      <Glow center={[226, 520]} radius={110} color="#FFF0D0" opacity={0.3} />
      <Path d={BIRDS} fill="#55598A" />
    </>
  );
}
