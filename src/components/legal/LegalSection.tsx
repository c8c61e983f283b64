import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from '../ui/Text';

export function LegalSection({
  title,
  body,
}: {
  title: string;
  body: string;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="secondaryText">{body}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
