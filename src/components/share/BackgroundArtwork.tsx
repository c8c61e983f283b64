import { memo, type ComponentType, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import type { BackgroundId } from '../../share/backgrounds';
import { Arch } from './artwork/Arch';
import { Dawn } from './artwork/Dawn';
import { Dunes } from './artwork/Dunes';
import { Emerald } from './artwork/Emerald';
import { VIEW_HEIGHT, VIEW_WIDTH } from './artwork/geometry';
import { Lanterns } from './artwork/Lanterns';
import { Manuscript } from './artwork/Manuscript';
import { Mosque } from './artwork/Mosque';
import { Night } from './artwork/Night';
import { Olive } from './artwork/Olive';
import { Tiles } from './artwork/Tiles';

const ARTWORK: Record<BackgroundId, ComponentType> = {
  dawn: Dawn,
  emerald: Emerald,
  manuscript: Manuscript,
  night: Night,
  dunes: Dunes,
  mosque: Mosque,
  arch: Arch,
  tiles: Tiles,
  olive: Olive,
  lanterns: Lanterns,
};

interface BackgroundArtworkProps {
  id: BackgroundId;
  width: number;
}

export const BackgroundArtwork = memo(function Artwork({
  id,
  width,
}: BackgroundArtworkProps): ReactElement {
  const Shapes = ARTWORK[id];
  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Shapes />
    </Svg>
  );
});
