import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLastExportLabel } from '../../components/journal/useLastExportLabel';
import { useIsLargeText } from '../../components/ui/fontScale';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { SPACING } from '../../theme/tokens';

export function BackupHint(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const lastExportLabel = useLastExportLabel();
  return (
    <Touchable onPress={() => navigation.navigate('Backup')} style={styles.row}>
      {!isLargeText && <Icon name="shield" size={20} color="secondaryText" />}
      <View style={styles.labels}>
        <Text variant="footnote" color="secondaryText">
          {t('journal.backup.onDevice')}
        </Text>
        <Text variant="footnote" color="accent" weight="500">
          {lastExportLabel}
        </Text>
      </View>
      <Icon name="chevronRight" size={16} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  labels: { flex: 1 },
});
