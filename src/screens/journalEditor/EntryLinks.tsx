import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedTextRow } from '../../components/journal/LinkedTextRow';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Group } from '../../components/ui/Group';
import { IconButton } from '../../components/ui/IconButton';
import type { DraftChanges } from '../../journal/draftRules';
import type { JournalDraft } from '../../journal/tables';
import { selectMoods } from '../../library/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';

interface EntryLinksProps extends Pick<JournalDraft, 'moodId' | 'textId'> {
  onChange: (changes: DraftChanges) => void;
}

/** The optional mood and linked text. Memoized, so that typing does not render them. */
export const EntryLinks = memo(function EntryLinksContent({
  moodId,
  textId,
  onChange,
}: EntryLinksProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const moods = useAppSelector(selectMoods);
  return (
    <Group>
      <ChoiceRow
        title={t('journal.editor.mood')}
        choices={[
          { value: null, label: t('journal.editor.noMood') },
          ...moods.map(mood => ({
            value: mood.id,
            label: mood.labels[language],
          })),
        ]}
        value={moodId}
        onChange={value => onChange({ moodId: value })}
      />
      {textId !== null && (
        <LinkedTextRow
          textId={textId}
          trailing={
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('journal.editor.removeText')}
              onPress={() => onChange({ textId: null })}
            />
          }
        />
      )}
    </Group>
  );
});
