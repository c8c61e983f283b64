import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { EntryRow } from '../../components/journal/EntryRow';
import { SectionTitle } from '../../components/ui/Group';
import type { JournalEntry } from '../../journal/tables';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';

interface EntryListItemProps {
  entry: JournalEntry;
  preview: string;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

/** One slice of a month's card: a recycled list cannot wrap its rows in a `Group`. */
export const EntryListItem = memo(function EntryListItemContent({
  entry,
  preview,
  isFirstOfMonth,
  isLastOfMonth,
}: EntryListItemProps): ReactElement {
  const styles = useStyles();
  const locale = useAppSelector(selectFormatLocale);
  return (
    <>
      {isFirstOfMonth && (
        <View style={styles.month}>
          <SectionTitle>
            {formatDate(entry.date, 'monthYear', locale)}
          </SectionTitle>
        </View>
      )}
      <View
        style={[
          styles.row,
          isFirstOfMonth && styles.firstRow,
          isLastOfMonth && styles.lastRow,
        ]}
      >
        <EntryRow entry={entry} preview={preview} />
      </View>
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  month: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  row: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
