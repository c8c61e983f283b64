import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { useIsLargeText } from '../../components/ui/fontScale';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { SPACING } from '../../theme/tokens';

const BENEFITS = [
  { name: 'draws', icon: 'heart' },
  { name: 'texts', icon: 'book' },
  { name: 'entries', icon: 'journal' },
  { name: 'programs', icon: 'sprout' },
  { name: 'backgrounds', icon: 'image' },
  { name: 'ads', icon: 'moon' },
] as const;

export function BenefitsCard(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card role="list" tone="accent">
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} role="listitem" style={styles.benefit}>
          {!isLargeText && <Icon name={icon} size={20} color="accent" />}
          <Text variant="callout" style={styles.label}>
            {t(`premium.benefits.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
});
