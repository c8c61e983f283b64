import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  checked: boolean;
  onPress: () => void;
}

/** One of a few exclusive options inside a `ChipGroup`. */
export function Chip({ label, checked, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, checked && styles.checked]}>
        <Text
          variant="callout"
          weight="500"
          align="center"
          color={checked ? 'accent' : 'secondaryText'}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentWash },
}));
