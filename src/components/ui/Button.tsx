import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles, useColors } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  filled: 'onAccent',
  tonal: 'accent',
  plain: 'accent',
  destructive: 'error',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one `filled` button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  busy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && <Icon name={icon} color={color} size={20} />}
      <Text color={color} weight="600" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  filled: { minHeight: 52, backgroundColor: colors.accent },
  tonal: { minHeight: 48, backgroundColor: colors.accentWash },
  plain: { paddingHorizontal: SPACING.sm },
  destructive: { minHeight: 48, backgroundColor: colors.errorWash },
  label: { flexShrink: 1 },
}));
