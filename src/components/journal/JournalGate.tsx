import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadJournal } from '../../journal/entries';
import { selectIsJournalLocked, unlockJournal } from '../../journal/lock';
import { selectIsJournalLoaded } from '../../journal/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { JournalLoading } from './JournalLoading';

interface JournalGateProps {
  /** Shows a notice instead of filling the screen, for a gate amid other content. */
  inline?: boolean;
  children?: ReactNode;
}

/** Loads the journal, and renders `children` only while it is loaded and unlocked. */
export function JournalGate({
  inline = false,
  children,
}: JournalGateProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsJournalLocked);
  const isLoaded = useAppSelector(selectIsJournalLoaded);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  useEffect(() => {
    if (!isLoaded && !hasLoadFailed) {
      dispatch(loadJournal()).then(succeeded => setHasLoadFailed(!succeeded));
    }
  }, [dispatch, isLoaded, hasLoadFailed]);

  if (!isLocked && isLoaded) {
    return children;
  }
  if (!isLocked && !hasLoadFailed) {
    return <JournalLoading />;
  }

  const reason = isLocked ? 'locked' : 'loadFailed';
  const message = t(`journal.${reason}.message`);
  const action = isLocked
    ? {
        label: t('journal.locked.action'),
        onPress: () => dispatch(unlockJournal()),
      }
    : { label: t('common.retry'), onPress: () => setHasLoadFailed(false) };
  return inline ? (
    <Notice
      tone={isLocked ? 'info' : 'warning'}
      message={message}
      actions={[action]}
    />
  ) : (
    <EmptyState
      icon={isLocked ? 'lock' : 'warning'}
      title={t(`journal.${reason}.title`)}
      message={message}
      action={action}
    />
  );
}
