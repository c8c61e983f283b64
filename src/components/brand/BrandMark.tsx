import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import mark from './mark.generated.json';

/** The app icon, as decoration. `npm run build:assets` derives it from branding/mark.svg. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect
          width={100}
          height={100}
          rx={mark.cornerRadius}
          fill={mark.background}
        />
        {mark.shapes.map(({ fill, path }) => (
          <Path key={path} d={path} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
