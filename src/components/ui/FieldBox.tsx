import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

interface FieldBoxProps extends Pick<ViewProps, 'children' | 'style'> {
  isFocused: boolean;
  hasError: boolean;
}

/** The border around an `Input`. */
export function FieldBox({
  isFocused,
  hasError,
  style,
  children,
}: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
