import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

export function LockedText({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock"
      title={title}
      message={t('library.locked.message')}
      action={{
        label: t('library.locked.action'),
        onPress: () => navigation.navigate('Paywall', { reason: 'texts' }),
      }}
    />
  );
}
