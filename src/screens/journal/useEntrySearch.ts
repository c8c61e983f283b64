import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import {
  filterEntries,
  indexEntryBatch,
  parseSearchTerms,
} from '../../journal/search';
import { selectEntries } from '../../journal/selectors';
import type { EntryType, JournalEntry } from '../../journal/tables';
import { useAppSelector } from '../../state/hooks';

interface EntrySearch {
  terms: string[];
  /** `null` while a query waits for the index. */
  matches: JournalEntry[] | null;
}

/** Indexes `entries` between input events. Returns true once the first pass has ended. */
function useSearchIndex(entries: readonly JournalEntry[]): boolean {
  const [isIndexed, setIsIndexed] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleBatch(startIndex: number): void {
      if (startIndex < entries.length) {
        timer = setTimeout(
          () => scheduleBatch(indexEntryBatch(entries, startIndex)),
          0,
        );
      } else {
        setIsIndexed(true);
      }
    }
    scheduleBatch(0);
    return () => clearTimeout(timer);
  }, [entries]);
  return isIndexed;
}

export function useEntrySearch(
  type: EntryType | null,
  query: string,
  limit: number,
): EntrySearch {
  // Entries change while the editor covers the list, so its result is drawn first.
  const entries = useDeferredValue(useAppSelector(selectEntries));
  const isIndexed = useSearchIndex(entries);
  return useMemo(() => {
    const terms = parseSearchTerms(query);
    const isReady = isIndexed || terms.length === 0;
    return {
      terms,
      matches: isReady ? filterEntries(entries, type, terms, limit) : null,
    };
  }, [entries, isIndexed, type, query, limit]);
}
