import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../components/ui/fontScale';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { selectLastExportDate } from '../../journal/selectors';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';

export function BackupHint(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const locale = useAppSelector(selectFormatLocale);
  const exportDate = useAppSelector(selectLastExportDate);
  return (
    <Touchable onPress={() => navigation.navigate('Backup')} style={styles.row}>
      {!isLargeText && <Icon name="shield" size={20} color="secondaryText" />}
      <View style={styles.labels}>
        <Text variant="footnote" color="secondaryText">
          {t('journal.backup.onDevice')}
        </Text>
        <Text variant="footnote" color="accent" weight="500">
          {exportDate === null
            ? t('journal.backup.neverExported')
            : t('journal.backup.lastExport', {
                date: formatDate(exportDate, 'long', locale),
              })}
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
