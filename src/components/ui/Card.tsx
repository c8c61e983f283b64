import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';

interface CardProps extends ViewProps {
  tone?: 'plain' | 'accent';
}

export function Card({
  tone = 'plain',
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[tone], style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  plain: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: SHADOWS.card,
  },
  accent: { backgroundColor: colors.accentWash },
}));
