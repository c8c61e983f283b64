import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_BODY_LENGTH } from '../../journal/entryText';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { FieldBox } from '../ui/FieldBox';
import { FieldMessage } from '../ui/FieldMessage';
import { useFontScale } from '../ui/fontScale';
import { Input, type TextFieldProps } from '../ui/TextField';
import { useLengthLimit } from './useLengthLimit';

/** The share of the window that fits between the header and a button above the keyboard. */
const MIN_HEIGHT_RATIO = 0.24;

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
  const height = useWindowDimensions().height * MIN_HEIGHT_RATIO;
  const lineHeight =
    TYPOGRAPHY.body.lineHeight *
    Math.min(useFontScale(), TYPOGRAPHY.body.maxScale);
  const [isFocused, setIsFocused] = useState(false);
  const limit = useLengthLimit(value, MAX_BODY_LENGTH, onChangeText);
  return (
    <FieldBox
      isFocused={isFocused}
      hasError={limit.error !== undefined}
      style={styles.box}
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
        // With a height of its own, long text scrolls inside instead of growing under the keyboard.
        style={[styles.input, { height, lineHeight }]}
        {...inputProps}
      />
      <FieldMessage
        hint={limit.hint}
        error={limit.error}
        style={styles.message}
      />
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
  },
  input: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
  message: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
