import type { ReactElement } from 'react';
import { LiveText } from './LiveText';
import { Text, type TextProps } from './Text';

interface FieldMessageProps extends Pick<TextProps, 'style'> {
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function FieldMessage({
  hint,
  error,
  style,
}: FieldMessageProps): ReactElement | null {
  if (error !== undefined) {
    return (
      <LiveText
        role="alert"
        variant="footnote"
        color="error"
        tabular
        style={style}
      >
        {error}
      </LiveText>
    );
  }
  return hint === undefined ? null : (
    <Text variant="footnote" color="secondaryText" tabular style={style}>
      {hint}
    </Text>
  );
}
