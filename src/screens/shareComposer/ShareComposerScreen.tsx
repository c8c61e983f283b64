import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedText } from '../../components/library/LockedText';
import { useLibraryText } from '../../components/library/useLibraryText';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { selectIsTextLocked } from '../../library/access';
import { selectBundle } from '../../library/selectors';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../state/hooks';
import { Composer } from './Composer';

export function ShareComposerScreen({
  route: { params },
}: StackScreenProps<'ShareComposer'>): ReactElement {
  const { t } = useTranslation();
  const { supplications } = useAppSelector(selectBundle);
  const text = useLibraryText('textId' in params ? params.textId : undefined);
  const isLocked = useAppSelector(
    state => text !== undefined && selectIsTextLocked(state, text),
  );
  const quote =
    'textId' in params
      ? text
      : supplications.find(({ id }) => id === params.supplicationId);

  if (!quote) {
    return (
      <Screen title={t('share.title')}>
        <EmptyState
          icon="book"
          title={t('library.missing.title')}
          message={t('library.missing.message')}
        />
      </Screen>
    );
  }
  if (isLocked) {
    return (
      <Screen title={t('share.title')}>
        <LockedText title={t('library.locked.row')} />
      </Screen>
    );
  }
  return <Composer quote={quote} />;
}
