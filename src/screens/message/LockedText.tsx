import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import type { LibraryText } from '../../library/bundleSchema';
import { formatCitation } from '../../library/formatSource';
import { selectBundle } from '../../library/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';

export function LockedText({ text }: { text: LibraryText }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const bundle = useAppSelector(selectBundle);
  return (
    <EmptyState
      icon="lock"
      title={formatCitation(text.source, language, bundle)}
      message={t('library.locked.message')}
      action={{
        label: t('library.locked.action'),
        onPress: () => navigation.navigate('Paywall', { reason: 'texts' }),
      }}
    />
  );
}
