import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { TextList } from '../../components/library/TextList';
import { EmptyState } from '../../components/ui/EmptyState';
import { LiveText } from '../../components/ui/LiveText';
import { selectSearchResultIds } from '../../library/search';
import { useAppSelector } from '../../state/hooks';
import { GUTTER, SPACING } from '../../theme/tokens';

/** Memoized, so that a keystroke renders the field before the results. */
export const SearchResults = memo(function SearchResultsContent({
  query,
}: {
  query: string;
}): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<string>>(null);
  const textIds = useAppSelector(state => selectSearchResultIds(state, query));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (textIds.length === 0) {
    const state = query === '' ? 'prompt' : 'noResults';
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon={query === '' ? 'book' : 'search'}
          title={t(`library.search.${state}.title`)}
          message={t(`library.search.${state}.message`)}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <LiveText
        role="status"
        variant="footnote"
        color="secondaryText"
        style={styles.count}
      >
        {t('library.search.resultCount', { count: textIds.length })}
      </LiveText>
      <TextList listRef={listRef} textIds={textIds} />
    </>
  );
});

const styles = StyleSheet.create({
  emptyContent: { paddingHorizontal: GUTTER },
  count: {
    paddingHorizontal: GUTTER + SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
