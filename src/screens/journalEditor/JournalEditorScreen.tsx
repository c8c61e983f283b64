import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JournalGate } from '../../components/journal/JournalGate';
import { Screen } from '../../components/ui/Screen';
import { selectIsJournalLoaded } from '../../journal/selectors';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../state/hooks';
import { EntryEditor } from './EntryEditor';

export function JournalEditorScreen({
  navigation,
  route: { params: target = {} },
}: StackScreenProps<'JournalEditor'>): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectIsJournalLoaded);
  if (!isLoaded) {
    return (
      <Screen title={t('common.tabs.journal')}>
        <JournalGate />
      </Screen>
    );
  }
  // A link to a new entry can change the parameters of an open editor.
  return (
    <EntryEditor
      key={target.entryId ?? target.textId}
      navigation={navigation}
      target={target}
    />
  );
}
