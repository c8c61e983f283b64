import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { LineIcon } from '../ui/Icon';
import { ICON_PATHS } from '../ui/iconPaths';

/** Line drawings on a 24 × 24 grid, by program id. */
const PROGRAM_ICON_PATHS = new Map(
  Object.entries({
    // An ear of wheat.
    gratitude:
      'M12 22V8.5M12 8.5c-2.3-1.8-2.3-4.4 0-6.5 2.3 2.1 2.3 4.7 0 6.5ZM12 13.5c-3.4 0-5.3-1.9-5.5-5 3.4 0 5.3 1.9 5.5 5ZM12 13.5c3.4 0 5.3-1.9 5.5-5-3.4 0-5.3 1.9-5.5 5ZM12 19c-3.4 0-5.3-1.9-5.5-5 3.4 0 5.3 1.9 5.5 5ZM12 19c3.4 0 5.3-1.9 5.5-5-3.4 0-5.3 1.9-5.5 5Z',
    // A mountain.
    patience:
      'M2.5 19 9.5 5l7 14ZM13.8 13.5 16.5 9.5l5 9.5h-5M6.8 10.5l2.7 2 2.7-2',
    // A drop above still water.
    'inner-peace':
      'M12 3c2.4 2.8 3.6 5 3.6 6.7a3.6 3.6 0 0 1-7.2 0C8.4 8 9.6 5.8 12 3ZM7.5 16c2.5 1.2 6.5 1.2 9 0M3 17.5c4 4 14 4 18 0',
    // Birds above the horizon.
    'hope-and-trust':
      'M2.5 10c2.8-.8 5.2.4 6.5 3.5 1.3-3.1 3.7-4.3 6.5-3.5M13.5 4.7c1.7-.5 3.2.3 4 2.2.8-1.9 2.3-2.7 4-2.2M3 20c5.5-2.7 12.5-2.7 18 0',
    // A feather.
    forgiveness:
      'M4 20.5 15 9.5M7.5 17C6 9.5 11 4 20.5 3.5c0 3-.6 5.5-1.7 7.5l-3 1 1.6 1.3c-2.2 2.9-5.5 4.3-9.9 3.7Z',
    // A cypress.
    'living-with-loss':
      'M12 2.5c3 3.5 4.5 7.2 4.5 10.8 0 3-1.8 4.7-4.5 4.7s-4.5-1.7-4.5-4.7C7.5 9.7 9 6 12 2.5ZM12 12v9.5M7.5 21.5h9',
    'preparing-for-ramadan': ICON_PATHS.moon,
  }),
);

const ICON_SIZES = { regular: 24, large: 36 };

interface ProgramIconProps {
  programId: string;
  size?: keyof typeof ICON_SIZES;
}

export function ProgramIcon({
  programId,
  size = 'regular',
}: ProgramIconProps): ReactElement {
  const styles = useStyles();
  // A downloaded bundle may hold a program that this app version has no icon for.
  const path = PROGRAM_ICON_PATHS.get(programId) ?? ICON_PATHS.sprout;
  return (
    <View style={[styles.badge, styles[size]]}>
      <LineIcon path={path} size={ICON_SIZES[size]} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentWash,
  },
  regular: { width: 44, height: 44 },
  large: { width: 72, height: 72 },
}));
