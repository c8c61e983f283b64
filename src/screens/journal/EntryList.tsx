import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListCell } from '../../components/ui/ListCell';
import { LoadingState } from '../../components/ui/LoadingState';
import { useBottomInset } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { getPreview } from '../../journal/search';
import type { EntryType, JournalEntry } from '../../journal/tables';
import { createThemedStyles } from '../../theme/theme';
import { GUTTER, RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { toIsoMonth } from '../../time/isoDate';
import { BackupHint } from './BackupHint';
import { DraftGroup } from './DraftGroup';
import { EntryListItem } from './EntryListItem';
import { JournalNotices } from './JournalNotices';
import { MatchCount } from './MatchCount';
import { TypeFilter } from './TypeFilter';
import { useEntrySearch } from './useEntrySearch';

const NEW_BUTTON_SIZE = 56;

/** A keystroke searches and lays out only this many matches; scrolling adds more. */
const PAGE_SIZE = 40;

/** Points rendered beyond the viewport. A search replaces every rendered row on each keystroke. */
const DRAW_DISTANCE = 250;
const SEARCH_DRAW_DISTANCE = 80;

function getEntryId(entry: JournalEntry): string {
  return entry.id;
}

function isSameMonth(entry: JournalEntry, other?: JournalEntry): boolean {
  return (
    other !== undefined && toIsoMonth(other.date) === toIsoMonth(entry.date)
  );
}

export function EntryList({
  onStartEntry,
}: {
  onStartEntry: (type?: EntryType) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const buttonBottom = useBottomInset() + SPACING.md;
  const [type, setType] = useState<EntryType | null>(null);
  const [query, setQuery] = useState('');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const { terms, matches } = useEntrySearch(type, query, rowLimit);
  const rows = matches ?? [];
  const isSearching = terms.length > 0;
  const isFiltered = isSearching || type !== null;

  function changeQuery(text: string): void {
    setQuery(text);
    setRowLimit(PAGE_SIZE);
  }

  function clearFilters(): void {
    changeQuery('');
    setType(null);
  }

  function renderRow({
    item: entry,
    index,
  }: ListRenderItemInfo<JournalEntry>): ReactElement {
    return (
      <EntryListItem
        entry={entry}
        preview={getPreview(entry, terms[0])}
        isFirstOfMonth={!isSameMonth(entry, rows[index - 1])}
        isLastOfMonth={!isSameMonth(entry, rows[index + 1])}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <SearchField
        label={t('journal.search')}
        value={query}
        onChangeText={changeQuery}
      />
      <TypeFilter value={type} onChange={setType} />
      {!isFiltered && (
        <View style={styles.overview}>
          <JournalNotices />
          <BackupHint />
          <DraftGroup />
        </View>
      )}
      {isFiltered && rows.length > 0 && (
        <MatchCount type={type} query={query} />
      )}
    </View>
  );

  const emptyState = isSearching ? (
    <EmptyState
      icon="search"
      title={t('journal.noResults.title')}
      message={t('journal.noResults.message')}
      action={{ label: t('journal.noResults.action'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="journal"
      title={t('journal.emptyType.title')}
      message={t('journal.emptyType.message')}
    />
  );

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={getEntryId}
        drawDistance={isSearching ? SEARCH_DRAW_DISTANCE : DRAW_DISTANCE}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        ListEmptyComponent={matches === null ? <LoadingState /> : emptyState}
        onEndReached={() => setRowLimit(rows.length + PAGE_SIZE)}
        onEndReachedThreshold={2}
        // Otherwise new matches are inserted above the viewport, and push the search field out of it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: buttonBottom + NEW_BUTTON_SIZE + SPACING.lg,
        }}
      />
      {!isSearching && (
        <IconButton
          icon="plus"
          color="onAccent"
          label={t('journal.newEntry')}
          onPress={() => onStartEntry(type ?? undefined)}
          style={[styles.newButton, { bottom: buttonBottom }]}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { gap: SPACING.sm, paddingTop: SPACING.sm },
  overview: { gap: SPACING.lg },
  newButton: {
    position: 'absolute',
    right: GUTTER,
    width: NEW_BUTTON_SIZE,
    height: NEW_BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.floating,
  },
}));
