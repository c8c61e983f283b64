import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  useAppColorScheme,
  useColors,
} from '../../theme/theme';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { FieldBox } from './FieldBox';
import { FieldMessage } from './FieldMessage';
import { useFontScale } from './fontScale';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the spoken name only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A themed, borderless input. Forms use `TextField`. */
export function Input({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const colors = useColors();
  const { fontSize, maxScale } = TYPOGRAPHY.body;
  const scale = Math.min(useFontScale(), maxScale);
  return (
    <TextInput
      allowFontScaling={false}
      keyboardAppearance={useAppColorScheme()}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[useStyles().input, { fontSize: fontSize * scale }, style]}
      {...inputProps}
    />
  );
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="footnote" weight="600" color="secondaryText">
          {label}
        </Text>
      )}
      <FieldBox
        isFocused={isFocused}
        hasError={error !== undefined}
        style={styles.box}
      >
        {leading}
        <Input
          aria-label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.boxedInput, style]}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: { color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  boxedInput: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: SPACING.sm,
    paddingLeft: 0,
    paddingRight: SPACING.md,
  },
}));
