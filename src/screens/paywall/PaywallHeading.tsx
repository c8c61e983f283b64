import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { SPACING } from '../../theme/tokens';

interface PaywallHeadingProps {
  title: string;
  message: string;
}

export function PaywallHeading({
  title,
  message,
}: PaywallHeadingProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="callout" color="secondaryText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
