import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { deleteAllData, type DeleteResult } from '../../backup/deleteAllData';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { useAppDispatch } from '../../state/hooks';
import { ALL_TABLES } from '../../store/tables';
import { SPACING } from '../../theme/tokens';
import { DeleteConfirmation } from './DeleteConfirmation';

type Status = 'idle' | 'confirming' | 'deleting' | DeleteResult;

export function DeleteAllDataRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [status, setStatus] = useState<Status>('idle');
  const isDeleting = status === 'deleting';

  function closeSheet(): void {
    setStatus('idle');
  }

  function openBackup(): void {
    closeSheet();
    navigation.navigate('Backup');
  }

  async function handleConfirm(): Promise<void> {
    setStatus('deleting');
    setStatus(await dispatch(deleteAllData(ALL_TABLES)));
  }

  return (
    <>
      <Row
        destructive
        icon="trash"
        title={t(isDeleting ? 'backup.delete.deleting' : 'backup.delete.row')}
        disabled={isDeleting}
        onPress={() => setStatus('confirming')}
      />
      {(status === 'failed' || status === 'locked') && (
        <View style={styles.notice}>
          <Notice tone="error" message={t(`backup.delete.${status}`)} />
        </View>
      )}
      <Sheet
        visible={status === 'confirming'}
        title={t('backup.delete.title')}
        onClose={closeSheet}
      >
        <DeleteConfirmation
          onExport={openBackup}
          onConfirm={handleConfirm}
          onCancel={closeSheet}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, paddingTop: 0 },
});
