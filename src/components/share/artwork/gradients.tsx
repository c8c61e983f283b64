import { useId, type ReactElement } from 'react';
import {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { FULL_VIEW_PATH, type Point } from './geometry';

const GLOW_OFFSETS = [0, 0.15, 0.3, 0.45, 0.6, 0.75, 0.9, 1];

interface GradientFillProps {
  /** Evenly spaced from the top of `path` to its bottom. */
  colors: string[];
  path?: string;
}

export function GradientFill({
  colors,
  path = FULL_VIEW_PATH,
}: GradientFillProps): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${id})`} />
    </>
  );
}

interface GlowProps {
  center: Point;
  radius: number;
  color: string;
  opacity?: number;
}

/** A disc of light that fades out smoothly toward `radius`. */
export function Glow({
  center: [x, y],
  radius,
  color,
  opacity = 1,
}: GlowProps): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          {GLOW_OFFSETS.map(offset => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={color}
              stopOpacity={opacity * (1 - offset ** 2) ** 3}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} />
    </>
  );
}
