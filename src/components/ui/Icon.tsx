import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { ICON_PATHS, type IconName } from './iconPaths';

interface IconStyleProps {
  size?: number;
  color?: ColorName;
  /** A literal color that replaces `color`, for icons on artwork. */
  tint?: string;
  filled?: boolean;
}

/** Draws a 24 × 24 `path` as a decorative line icon. */
export const LineIcon = memo(function LineIconContent({
  path,
  size = 22,
  color = 'text',
  tint,
  filled = false,
}: IconStyleProps & { path: string }): ReactElement {
  const colors = useColors();
  const stroke = tint ?? colors[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          fill={filled ? stroke : 'none'}
          stroke={stroke}
          strokeWidth={size > 28 ? 1.35 : 1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

export function Icon({
  name,
  ...styleProps
}: IconStyleProps & { name: IconName }): ReactElement {
  return <LineIcon path={ICON_PATHS[name]} {...styleProps} />;
}
