import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { JournalGate } from '../../components/journal/JournalGate';
import { useDraft } from '../../components/journal/useDraft';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useToast } from '../../components/ui/Toast';
import { canSaveDraft, hasUnsavedChanges } from '../../journal/draftRules';
import type { DraftTarget } from '../../journal/drafts';
import { saveEntry } from '../../journal/entries';
import { selectHasDraftWriteFailed } from '../../journal/journalSlice';
import { selectIsJournalLocked } from '../../journal/lock';
import {
  selectEntryById,
  selectIsDraftOverLimit,
} from '../../journal/selectors';
import type { StackScreenProps } from '../../navigation/routes';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { formatDate } from '../../time/format';
import { DeleteButton } from './DeleteButton';
import { DraftNotice } from './DraftNotice';
import { EntryFields } from './EntryFields';

interface EntryEditorProps extends Pick<
  StackScreenProps<'JournalEditor'>,
  'navigation'
> {
  target: DraftTarget;
}

/** Holds the draft outside the gate, so that the same text returns after the lock. */
export function EntryEditor({
  navigation,
  target,
}: EntryEditorProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const scrollRef = useRef<ScrollView>(null);
  const [draft, changeDraft] = useDraft(target);
  const locale = useAppSelector(selectFormatLocale);
  const isLocked = useAppSelector(selectIsJournalLocked);
  const entry = useAppSelector(state => selectEntryById(state, draft.id));
  const isOverLimit = useAppSelector(state =>
    selectIsDraftOverLimit(state, draft),
  );
  const hasWriteFailed = useAppSelector(state =>
    selectHasDraftWriteFailed(state, draft.id),
  );
  const isUnsaved = hasUnsavedChanges(draft, entry);
  const [wasRestored] = useState(isUnsaved);
  // Text that is already typed stays readable and editable at the limit.
  const [opensPaywall] = useState(isOverLimit && !isUnsaved);
  const [status, setStatus] = useState<'editing' | 'saving' | 'finished'>(
    'editing',
  );

  useEffect(() => {
    if (opensPaywall) {
      navigation.replace('Paywall', { reason: 'entries' });
    }
  }, [navigation, opensPaywall]);

  useEffect(() => {
    if (status === 'finished') {
      navigation.goBack();
    }
  }, [navigation, status]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isUnsaved && status === 'editing' && !isLocked) {
          showToast(
            t(
              hasWriteFailed
                ? 'journal.editor.draftNotStored'
                : 'journal.editor.draftKept',
            ),
          );
        }
      }),
    [navigation, isUnsaved, status, isLocked, hasWriteFailed, showToast, t],
  );

  function finishEditing(message: string): void {
    showToast(message);
    setStatus('finished');
  }

  async function handleSave(): Promise<void> {
    setStatus('saving');
    const result = await dispatch(saveEntry(draft));
    if (result === 'saved') {
      finishEditing(t('journal.editor.saved'));
      return;
    }
    setStatus('editing');
    if (result === 'limitReached') {
      navigation.navigate('Paywall', { reason: 'entries' });
    }
  }

  return opensPaywall ? null : (
    <Screen
      scrollRef={scrollRef}
      title={
        entry ? formatDate(entry.date, 'long', locale) : t('journal.newEntry')
      }
      headerActions={
        !isLocked &&
        (entry || isUnsaved) && (
          <DeleteButton
            id={draft.id}
            kind={entry ? 'entry' : 'draft'}
            onDeleted={finishEditing}
          />
        )
      }
      footer={
        !isLocked && (
          <Button
            label={t('journal.editor.save')}
            disabled={!canSaveDraft(draft)}
            busy={status !== 'editing'}
            onPress={handleSave}
          />
        )
      }
    >
      <JournalGate>
        {isUnsaved && (
          <DraftNotice
            draft={draft}
            wasRestored={wasRestored}
            onDiscarded={finishEditing}
          />
        )}
        <EntryFields
          draft={draft}
          scrollRef={scrollRef}
          onChange={changeDraft}
        />
      </JournalGate>
    </Screen>
  );
}
