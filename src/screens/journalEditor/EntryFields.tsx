import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { BodyField } from '../../components/journal/BodyField';
import { useLengthLimit } from '../../components/journal/useLengthLimit';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { TextField } from '../../components/ui/TextField';
import type { DraftChanges } from '../../journal/draftRules';
import { MAX_TITLE_LENGTH } from '../../journal/entryText';
import { ENTRY_TYPES, type JournalDraft } from '../../journal/tables';
import { SPACING } from '../../theme/tokens';
import { EntryLinks } from './EntryLinks';

interface EntryFieldsProps {
  draft: JournalDraft;
  onChange: (changes: DraftChanges) => void;
}

export function EntryFields({
  draft,
  onChange,
}: EntryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const bodyInput = useRef<TextInput>(null);
  // The keyboard would hide text that the user came to read.
  const [startsBlank] = useState(draft.body === '' && draft.textId === null);
  const titleLimit = useLengthLimit(draft.title, MAX_TITLE_LENGTH, title =>
    onChange({ title }),
  );
  return (
    <View style={styles.fields}>
      <ChipGroup label={t('journal.editor.type')}>
        {ENTRY_TYPES.map(type => (
          <Chip
            key={type}
            label={t(`journal.types.${type}`)}
            checked={type === draft.type}
            onPress={() => onChange({ type })}
          />
        ))}
      </ChipGroup>
      <TextField
        hideLabel
        label={t('journal.editor.title')}
        placeholder={t('journal.editor.title')}
        value={draft.title}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyInput.current?.focus()}
        style={draft.title !== '' && styles.title}
        {...titleLimit}
      />
      <BodyField
        ref={bodyInput}
        label={t('journal.editor.body')}
        placeholder={t(`journal.editor.prompts.${draft.type}`)}
        autoFocus={startsBlank}
        value={draft.body}
        onChangeText={body => onChange({ body })}
      />
      <EntryLinks
        moodId={draft.moodId}
        textId={draft.textId}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: SPACING.sm },
  title: { fontWeight: '600' },
});
