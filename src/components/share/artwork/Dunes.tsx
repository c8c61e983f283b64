import { Fragment, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { Glow, GradientFill } from './gradients';

/** Back to front. Each `shadow` runs from the crest down the lee side. */
const DUNES = [
  {
    outline:
      'M0 506C40 500 70 484 104 478C150 490 190 512 250 508C300 504 330 494 360 496V640H0Z',
    colors: ['#F5CB90', '#EDB374'],
    shadow:
      'M104 478C150 490 190 512 250 508L220 550H84C132 520 88 500 104 478Z',
    shadowColors: ['#E0A46E', '#E8B27A'],
  },
  {
    outline: 'M0 540C70 548 180 522 262 488C296 498 330 520 360 526V640H0Z',
    colors: ['#F4B66C', '#DF8C48'],
    shadow: 'M262 488C296 498 330 520 360 526V620H214C320 560 236 526 262 488Z',
    shadowColors: ['#B9683F', '#D0824C'],
  },
  {
    outline: 'M0 572C34 564 64 546 96 538C170 556 250 604 360 596V640H0Z',
    colors: ['#EFA257', '#D0733A'],
    shadow: 'M96 538C170 556 250 604 360 596V640H62C168 598 70 574 96 538Z',
    shadowColors: ['#8C432E', '#B05C36'],
  },
  {
    outline: 'M90 640C180 632 250 606 316 590C332 594 348 602 360 605V640Z',
    colors: ['#E8964E', '#D0733A'],
    shadow: 'M316 590C332 594 348 602 360 605V640H300C334 620 304 608 316 590Z',
    shadowColors: ['#74352A', '#8C432E'],
  },
];

const PALM_TRUNK = 'M-1 0C-4 16-5 32-3 48H1C-2 32-1 16 1 0Z';
const PALM_FRONDS =
  'M0 0Q13-9 25 3Q13-3 0 1ZM0 0Q8-16 22-11Q10-9 0 1ZM0 0Q15-1 18 15Q11 4 0 1ZM0 0Q-1-14 8-20Q4-10 1 1ZM0 0Q9 5 7 17Q4 7-1 1Z';
const PALM_TRANSFORMS = [
  'translate(32 503)',
  'translate(56 520) scale(-0.68 0.68)',
];

export function Dunes(): ReactElement {
  return (
    <>
      <GradientFill
        colors={[
          '#8FC7C9',
          '#CDE3D6',
          '#F8EED3',
          '#FDE8BC',
          '#FBD89C',
          '#FBD89C',
        ]}
      />
      <Glow center={[66, 60]} radius={150} color="#FFFBE6" opacity={0.8} />
      <Circle cx={66} cy={60} r={20} fill="#FFFEF6" />
      {DUNES.map(({ outline, colors, shadow, shadowColors }) => (
        <Fragment key={outline}>
          <GradientFill path={outline} colors={colors} />
          <GradientFill path={shadow} colors={shadowColors} />
        </Fragment>
      ))}
      {PALM_TRANSFORMS.map(transform => (
        <G key={transform} transform={transform} fill="#5C3A28">
          <Path d={PALM_TRUNK} />
          <Path d={PALM_FRONDS} />
          <Path d={PALM_FRONDS} transform="scale(-1 1) rotate(8)" />
        </G>
      ))}
    </>
  );
}
