import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { selectIsJournalLockBypassed } from '../../journal/lock';
import { selectUnreadableEntryCount } from '../../journal/selectors';
import { useAppSelector } from '../../state/hooks';

export function JournalNotices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadableCount = useAppSelector(selectUnreadableEntryCount);
  const isLockBypassed = useAppSelector(selectIsJournalLockBypassed);
  return (
    <>
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t('journal.unreadable.message', { count: unreadableCount })}
          actions={[
            {
              label: t('journal.unreadable.action'),
              onPress: () => navigation.navigate('Backup'),
            },
          ]}
        />
      )}
      {isLockBypassed && (
        <Notice tone="warning" message={t('journal.lock.bypassed')} />
      )}
    </>
  );
}
