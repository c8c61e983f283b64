import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyField } from '../../components/journal/BodyField';
import { EntryRow } from '../../components/journal/EntryRow';
import { useDraft } from '../../components/journal/useDraft';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Notice } from '../../components/ui/Notice';
import { useToast } from '../../components/ui/Toast';
import { canSaveDraft } from '../../journal/draftRules';
import { selectHasDraftWriteFailed } from '../../journal/journalSlice';
import { getNoteTarget, saveNote, selectNotes } from '../../programs/notes';
import type { ProgramDay, UserProgram } from '../../programs/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

interface DayNotesProps {
  program: UserProgram;
  day: ProgramDay;
}

/** The saved notes of `day` and the field for a new one. Requires a `JournalGate`. */
export function DayNotes({ program, day }: DayNotesProps): ReactElement {
  const { programDayRef } = getNoteTarget(program, day);
  const notes = useAppSelector(state => selectNotes(state, programDayRef));
  return (
    <>
      {notes.length > 0 && (
        <Group>
          {notes.map(note => (
            <EntryRow key={note.id} entry={note} />
          ))}
        </Group>
      )}
      {/* The key starts a new draft once the previous one is saved. */}
      <NoteForm key={notes.length} program={program} day={day} />
    </>
  );
}

function NoteForm({ program, day }: DayNotesProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [draft, changeDraft] = useDraft(getNoteTarget(program, day));
  const hasWriteFailed = useAppSelector(state =>
    selectHasDraftWriteFailed(state, draft.id),
  );
  const [isSaving, setIsSaving] = useState(false);

  async function handleSave(): Promise<void> {
    setIsSaving(true);
    const result = await dispatch(saveNote(program, day));
    setIsSaving(false);
    if (result === 'saved') {
      showToast(t('programs.note.saved'));
    }
  }

  return (
    <>
      {hasWriteFailed && (
        <Notice tone="error" message={t('journal.editor.draftNotStored')} />
      )}
      <BodyField
        label={t('programs.note.label')}
        placeholder={t('programs.note.placeholder')}
        value={draft.body}
        onChangeText={body => changeDraft({ body })}
      />
      {day.status === 'completed' && (
        <Button
          variant="tonal"
          label={t('programs.note.save')}
          disabled={!canSaveDraft(draft)}
          busy={isSaving}
          onPress={handleSave}
        />
      )}
    </>
  );
}
