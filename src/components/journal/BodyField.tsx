import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_BODY_LENGTH } from '../../journal/entryText';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Input, type TextFieldProps } from '../ui/TextField';
import { useLengthLimit } from './useLengthLimit';

const MIN_INPUT_HEIGHT = 120;

interface BodyFieldProps extends Pick<
  TextFieldProps,
  'placeholder' | 'autoFocus' | 'onFocus' | 'ref'
> {
  /** The spoken name. */
  label: string;
  value: string;
  onChangeText: (body: string) => void;
}

/** The body of an entry, with its count near the limit. It fills the free height of its parent. */
export function BodyField({
  label,
  value,
  onChangeText,
  onFocus,
  ...inputProps
}: BodyFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const limit = useLengthLimit(value, MAX_BODY_LENGTH, onChangeText);
  const hasError = limit.error !== undefined;
  const message = limit.error ?? limit.hint;
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      <Input
        multiline
        aria-label={label}
        value={value}
        onChangeText={limit.onChangeText}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {message !== undefined && (
        <Text
          role={hasError ? 'alert' : undefined}
          variant="footnote"
          color={hasError ? 'error' : 'secondaryText'}
          tabular
          style={styles.message}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexGrow: 1,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    // With a height of its own, long text scrolls inside instead of growing under the keyboard.
    height: MIN_INPUT_HEIGHT,
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
  message: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
