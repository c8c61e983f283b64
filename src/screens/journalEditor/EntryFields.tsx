import {
  memo,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  View,
  type ScrollView,
  type TextInput,
} from 'react-native';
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
  /** The scroll view that this component is a direct child of. */
  scrollRef: RefObject<ScrollView | null>;
  onChange: (changes: DraftChanges) => void;
}

export const EntryFields = memo(function EntryFieldsContent({
  draft,
  scrollRef,
  onChange,
}: EntryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const bodyInput = useRef<TextInput>(null);
  const bodyOffset = useRef(0);
  // The keyboard would hide text that the user came to read.
  const [startsBlank] = useState(draft.body === '' && draft.textId === null);
  const titleLimit = useLengthLimit(draft.title, MAX_TITLE_LENGTH, title =>
    onChange({ title }),
  );

  // On a small phone or with large text, the fields above the body leave it no room.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (bodyInput.current?.isFocused()) {
        scrollRef.current?.scrollTo({ y: bodyOffset.current });
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (
    <>
      <View style={styles.heading}>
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
      </View>
      <View
        onLayout={event => {
          bodyOffset.current = event.nativeEvent.layout.y;
        }}
        style={styles.body}
      >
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
    </>
  );
});

const styles = StyleSheet.create({
  heading: { gap: SPACING.md },
  body: { flexGrow: 1, gap: SPACING.lg },
  title: { fontWeight: '600' },
});
