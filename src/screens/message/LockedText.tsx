import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';

export function LockedText({ citation }: { citation: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock"
      title={citation}
      message={t('library.locked.message')}
      action={{
        label: t('library.locked.action'),
        onPress: () => navigation.navigate('Paywall', { reason: 'texts' }),
      }}
    />
  );
}
