import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useIsLargeText } from './fontScale';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  subtitle?: string;
  /** The current choice, shown at the end. */
  value?: string;
  icon?: IconName;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  value,
  icon,
  trailing,
  destructive = false,
  onPress,
  ...touchableProps
}: RowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && (
        <Icon name={icon} color={destructive ? 'error' : 'accent'} />
      )}
      <View style={styles.labels}>
        <View
          style={[
            styles.titles,
            subtitle !== undefined && !isLargeText && styles.flexibleTitles,
          ]}
        >
          <Text color={destructive ? 'error' : 'text'}>{title}</Text>
          {subtitle !== undefined && (
            <Text variant="footnote" color="secondaryText">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text
            variant="callout"
            color="secondaryText"
            tabular
            style={styles.value}
          >
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {trailing === undefined && onPress && (
        <Icon name="chevronRight" size={16} color="secondaryText" />
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titles: { maxWidth: '100%', gap: 2 },
  // A long subtitle wraps instead of pushing the value onto its own line.
  flexibleTitles: { flexGrow: 1, flexBasis: '55%' },
  value: { maxWidth: '100%' },
});
