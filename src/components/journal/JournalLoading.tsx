import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { journalEntries } from '../../journal/tables';
import { useAppSelector } from '../../state/hooks';
import { selectLoadProgress } from '../../storage/selectors';
import { SPACING } from '../../theme/tokens';
import { LoadingState } from '../ui/LoadingState';
import { ProgressStatus } from '../ui/ProgressStatus';

export function JournalLoading(): ReactElement {
  const { t } = useTranslation();
  const fraction = useAppSelector(state =>
    selectLoadProgress(state, journalEntries),
  );
  return fraction === undefined ? (
    <LoadingState />
  ) : (
    <View style={styles.container}>
      <ProgressStatus label={t('common.loading')} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
});
