import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import type { LabelledAction } from './Notice';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: LabelledAction;
}

/** Fills a screen that is empty, locked or failed. */
export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={36} color="accent" />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  badge: {
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentWash,
  },
  button: {
    alignSelf: 'center',
    minWidth: 180,
    maxWidth: '100%',
    marginTop: SPACING.lg,
  },
}));
