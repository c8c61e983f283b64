import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JournalGate } from '../../components/journal/JournalGate';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { selectIsJournalLocked } from '../../journal/lock';
import {
  selectEntries,
  selectIsEntryLimitReached,
  selectIsJournalLoaded,
} from '../../journal/selectors';
import type { EntryType } from '../../journal/tables';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../state/hooks';
import type { RootState } from '../../state/types';
import { BackupHint } from './BackupHint';
import { DraftGroup } from './DraftGroup';
import { EntryList } from './EntryList';
import { JournalNotices } from './JournalNotices';

function selectIsListVisible(state: RootState): boolean {
  return (
    selectIsJournalLoaded(state) &&
    !selectIsJournalLocked(state) &&
    selectEntries(state).length > 0
  );
}

export function JournalScreen({
  navigation,
}: TabScreenProps<'Journal'>): ReactElement {
  const { t } = useTranslation();
  const isListVisible = useAppSelector(selectIsListVisible);
  const isLimitReached = useAppSelector(selectIsEntryLimitReached);

  function startEntry(type?: EntryType): void {
    if (isLimitReached) {
      navigation.navigate('Paywall', { reason: 'entries' });
    } else {
      navigation.navigate('JournalEditor', type && { type });
    }
  }

  return (
    <Screen
      title={t('common.tabs.journal')}
      scrollable={!isListVisible}
      headerActions={
        <IconButton
          icon="history"
          color="accent"
          label={t('lookingBack.title')}
          onPress={() => navigation.navigate('LookingBack')}
        />
      }
    >
      <JournalGate>
        {isListVisible ? (
          <EntryList onStartEntry={startEntry} />
        ) : (
          <>
            <JournalNotices />
            <DraftGroup />
            <EmptyState
              icon="journal"
              title={t('journal.empty.title')}
              message={t('journal.empty.message')}
              action={{
                label: t('journal.newEntry'),
                onPress: () => startEntry(),
              }}
            />
            <BackupHint />
          </>
        )}
      </JournalGate>
    </Screen>
  );
}
