import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LiveText } from '../../components/ui/LiveText';
import { filterEntries, parseSearchTerms } from '../../journal/search';
import { selectEntries } from '../../journal/selectors';
import type { EntryType } from '../../journal/tables';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

/** Keeps the height of the line until the first count is known. */
const NO_BREAK_SPACE = '\u00A0';

interface MatchCountProps {
  type: EntryType | null;
  query: string;
}

/** Counting scans every entry, so it is deferred until the first matches are on screen. */
export function MatchCount({ type, query }: MatchCountProps): ReactElement {
  const { t } = useTranslation();
  const entries = useAppSelector(selectEntries);
  const deferredQuery = useDeferredValue<string | null>(query, null);
  const count = useMemo(
    () =>
      deferredQuery === null
        ? null
        : filterEntries(entries, type, parseSearchTerms(deferredQuery)).length,
    [entries, type, deferredQuery],
  );
  return (
    <LiveText variant="footnote" color="secondaryText" style={styles.count}>
      {count === null ? NO_BREAK_SPACE : t('journal.entryCount', { count })}
    </LiveText>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACING.lg },
});
