import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { Icon } from './Icon';

/** The visual state of a checkbox or radio button; its parent is the control. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, checked && styles.checked]}>
      {checked && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
