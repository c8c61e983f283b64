import type { ComponentProps, ReactElement } from 'react';
import type { Mood } from '../../library/bundleSchema';
import { LineIcon } from '../ui/Icon';
import { ICON_PATHS } from '../ui/iconPaths';

/** Line drawings on a 24 × 24 grid, by the `icon` field of content/moods.yaml. */
const MOOD_ICON_PATHS = new Map(
  Object.entries({
    dove: 'M2.5 14.2c2.6.9 5.3.8 7.6-.4M13.6 10.2c.3-2 1.5-3.5 3.3-3.5 1.3 0 2.2.7 2.6 1.7l2 .9-2 .9c.2 5-3 8.4-7.6 8.4-1.2 0-2.3-.2-3.3-.5L5.5 20C4 18.5 3 16.5 2.5 14.2M10.1 13.8C7 12 5.6 8.5 6 4c3.6.8 6.7 3.4 8 7.3M17 9.1v.1',
    tangle:
      'M2.5 18.5c5 1.5 14.5.5 15.3-6 .6-5-5.3-8-9.3-5.8C4.3 9 5 15 9.5 15.7c3.8.6 6.3-3.2 4.5-5.4-1.5-1.8-4.8-.8-4.5 1.5.4 3 6.5 2.5 9-1.3 1.3-2 .6-4.7 3-6',
    blossom:
      'M12 14c-3.4 0-5.5-2.3-5.5-5.5V4.5l3 2L12 3l2.5 3.5 3-2v4c0 3.2-2.1 5.5-5.5 5.5ZM12 14v7.5M12 21.5c-.6-3-3-4.6-6.5-4.6.5 3 3 4.6 6.5 4.6ZM12 21.5c.6-3 3-4.6 6.5-4.6-.5 3-3 4.6-6.5 4.6Z',
    dawn: 'M2.5 16h19M7 16a5 5 0 0 1 10 0M12 4.5V8M6.3 6.3 8 9.1M17.7 6.3 16 9.1M2.7 10.8 5 12.1M21.3 10.8 19 12.1M6.5 18.8h11M9.8 21.5h4.4',
    hourglass:
      'M6 3h12M6 21h12M7.5 3v2.5c0 3 3.3 4.5 3.3 6.5s-3.3 3.5-3.3 6.5V21M16.5 3v2.5c0 3-3.3 4.5-3.3 6.5s3.3 3.5 3.3 6.5V21M10.2 7h3.6M9.3 21c.5-1.8 1.4-3 2.7-3.6 1.3.6 2.2 1.8 2.7 3.6M12 14.8v.1',
    rain: 'M7 14.5a3.75 3.75 0 0 1-.4-7.48 5.25 5.25 0 0 1 10.2.5A3.5 3.5 0 1 1 17.3 14.5ZM8 17.3l-.8 2.2M12.5 17.3 11 21.5M17 17.3l-.8 2.2',
    'broken-heart':
      'M12 20.5C5.7 16.3 3 12.6 3 9.1a4.8 4.8 0 0 1 9-2.4 4.8 4.8 0 0 1 9 2.4c0 3.5-2.7 7.2-9 11.4ZM12 6.7l-1.7 3.8 3.2 2.2-1.9 3.8',
    boat: 'M11.5 2.8v11.7M11.5 3.5c3.8 1.7 6 4.6 6.5 8.5h-6.5M9 7.5 6 12h3M4.5 14.5h15c-.7 2-2.2 3.2-4.2 3.2H8.7c-2 0-3.5-1.2-4.2-3.2ZM3 20.5c1.5 1 3 1 4.5 0 1.5 1 3 1 4.5 0 1.5 1 3 1 4.5 0 1.5 1 3 1 4.5 0',
    lightning:
      'M13.8 2.5 5.8 13.3h5.4l-1 8.2 8-10.8h-5.4ZM4 6l1.8 1.2M7.5 3.2l.9 1.7M20 18l-1.8-1.2M16.5 20.8l-.9-1.7',
    flame:
      'M12 21.5c-4 0-6.8-2.7-6.8-6.4 0-2.4 1.1-4.3 2.6-5.8.3 1.2.9 2 1.7 2.4C9.3 8 10.5 4.7 13.3 2.5c.2 4.7 5.5 7 5.5 12.6 0 3.7-2.8 6.4-6.8 6.4ZM12 21.5c-1.6 0-2.7-1.1-2.7-2.6 0-1.7 1.5-2.6 2.7-4.4 1.2 1.8 2.7 2.7 2.7 4.4 0 1.5-1.1 2.6-2.7 2.6Z',
    return:
      'M8.5 4 4 8.5 8.5 13M4 8.5h10.5a5.75 5.75 0 0 1 0 11.5H12M9 20h-.8M5.2 20h-.1',
    'closed-eye':
      'M2.8 12.5c4 5.7 13 5.7 17 0M5.3 15l-1.6 2.1M9.2 16.6l-.6 2.6M13.4 16.6l.6 2.6M17.3 15l1.6 2.1M10 8h3l-3 3.5h3M16 3.5h4.2L16 8.3h4.2',
  }),
);

interface MoodIconProps extends Omit<ComponentProps<typeof LineIcon>, 'path'> {
  mood: Pick<Mood, 'icon'>;
}

export function MoodIcon({ mood, ...styleProps }: MoodIconProps): ReactElement {
  // A downloaded bundle may name an icon that this app version lacks.
  const path = MOOD_ICON_PATHS.get(mood.icon) ?? ICON_PATHS.star;
  return <LineIcon path={path} {...styleProps} />;
}
