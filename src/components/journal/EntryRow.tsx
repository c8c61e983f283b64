import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPreview } from '../../journal/search';
import type { JournalEntry } from '../../journal/tables';
import { selectMoodById } from '../../library/selectors';
import { selectFormatLocale, selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface EntryRowProps {
  /** A saved entry or a draft. */
  entry: JournalEntry;
  /** Replaces the start of the body. */
  preview?: string;
}

/** An entry as one row of a list. It opens the editor. */
export const EntryRow = memo(function EntryRowContent({
  entry,
  preview = getPreview(entry),
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useAppSelector(selectFormatLocale);
  const moodLabel = useAppSelector(
    state => selectMoodById(state, entry.moodId)?.labels[selectLanguage(state)],
  );
  const details = [
    formatDate(entry.date, 'dayMonth', locale),
    entry.programDayRef === null
      ? t(`journal.types.${entry.type}`)
      : t('journal.programNote'),
    moodLabel,
  ];
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('JournalEditor', { entryId: entry.id })
      }
      style={styles.row}
    >
      <Text variant="footnote" color="secondaryText">
        {details.filter(Boolean).join(' · ')}
      </Text>
      {Boolean(entry.title) && (
        <Text weight="600" numberOfLines={2}>
          {entry.title}
        </Text>
      )}
      {preview !== '' && (
        <Text variant="callout" numberOfLines={2}>
          {preview}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
