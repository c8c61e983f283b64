import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { createRange, getNoise } from './geometry';
import { Glow, GradientFill } from './gradients';

const STEM_LENGTH = 150;
const STEM_BEND = 30;
const STEM = `M0 0Q${STEM_LENGTH / 2} ${-STEM_BEND} ${STEM_LENGTH} 0`;
const LEAF = 'M0 0C10-7 30-7 44 0C30 6 12 6 0 0ZM4 0Q20-1.4 38 0Q20-0.4 4 0Z';
const LEAF_COLORS = ['#566B41', '#7C9062', '#41573A', '#97A77D', '#687E50'];
const LEAF_COUNT = 13;

/** Moves the origin to the point at `ratio` (0 to 1) of the stem's length. */
function translateAlongStem(ratio: number): string {
  return `translate(${ratio * STEM_LENGTH} ${-2 * STEM_BEND * ratio * (1 - ratio)})`;
}

const LEAF_TRANSFORMS = createRange(LEAF_COUNT).map(index => {
  const ratio = (index + 1) / LEAF_COUNT;
  const side = index % 2 === 0 ? 1 : -1;
  const stemAngle = (ratio - 0.5) * 44;
  const spread = ratio === 1 ? 0 : side * (30 + getNoise(index + 2) * 22);
  return `${translateAlongStem(ratio)} rotate(${stemAngle + spread}) scale(${0.8 + getNoise(index + 9) * 0.25})`;
});

function Branch({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d={STEM} fill="none" stroke="#62553A" strokeWidth={1.5} />
      {LEAF_TRANSFORMS.map((leafTransform, index) => (
        <Path
          key={index}
          d={LEAF}
          transform={leafTransform}
          fill={LEAF_COLORS[index % LEAF_COLORS.length]}
          fillRule="evenodd"
        />
      ))}
      {[0.36, 0.52, 0.8].map(ratio => (
        <G key={ratio} transform={translateAlongStem(ratio)}>
          <Path d="M0 0V9" stroke="#62553A" strokeWidth={0.8} />
          <Ellipse cy={14} rx={5} ry={6.8} fill="#3B3044" />
          <Ellipse cx={-1.8} cy={12} rx={1} ry={2} fill="#8B7F96" />
        </G>
      ))}
    </G>
  );
}

export function Olive(): ReactElement {
  return (
    <>
      <GradientFill colors={['#D5DEC2', '#E2E8D2', '#BFCCA8']} />
      <Glow center={[170, 290]} radius={340} color="#F8F8EC" />
      <Branch transform="translate(368 26) scale(-1 1) rotate(10)" />
      <Branch transform="translate(-8 70) rotate(-24) scale(0.66)" />
      <Branch transform="translate(-10 610) rotate(-17) scale(1.25)" />
      <Branch transform="translate(372 606) scale(-0.9 0.9) rotate(2)" />
      <Branch transform="translate(368 590) scale(-0.62 0.62) rotate(-42)" />
    </>
  );
}
