import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useIsLargeText } from './fontScale';
import { Icon } from './Icon';
import { LiveText } from './LiveText';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  tone?: 'info' | 'warning' | 'error';
  actions?: LabelledAction[];
}

/** An inline message that says what happened and what to do next. */
export function Notice({
  message,
  tone = 'info',
  actions,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = tone === 'info' ? 'accent' : tone;
  return (
    <View style={[styles.notice, styles[tone]]}>
      {!isLargeText && (
        <Icon
          name={tone === 'info' ? 'info' : 'warning'}
          size={20}
          color={color}
        />
      )}
      <View style={styles.content}>
        <LiveText
          role={tone === 'error' ? 'alert' : undefined}
          variant="callout"
        >
          {message}
        </LiveText>
        {actions && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={styles.action}>
                <Text variant="callout" weight="600" color={color}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  info: { backgroundColor: colors.accentWash },
  warning: { backgroundColor: colors.warningWash },
  error: { backgroundColor: colors.errorWash },
  content: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginBottom: -SPACING.sm,
  },
  action: { justifyContent: 'center', maxWidth: '100%' },
}));
