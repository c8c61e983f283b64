import type { JournalEntry } from './tables';

type EntriesById = Record<string, JournalEntry>;

/** Orders by `date` first, which can disagree with `createdAt` after a journey west. */
export function compareNewestFirst(
  first: JournalEntry,
  second: JournalEntry,
): number {
  if (first.date !== second.date) {
    return first.date > second.date ? -1 : 1;
  }
  if (first.createdAt !== second.createdAt) {
    return first.createdAt > second.createdAt ? -1 : 1;
  }
  return first.id > second.id ? -1 : 1;
}

function mergeSortedEntries(
  first: JournalEntry[],
  second: JournalEntry[],
): JournalEntry[] {
  const merged: JournalEntry[] = [];
  let secondIndex = 0;
  for (const entry of first) {
    while (
      secondIndex < second.length &&
      compareNewestFirst(second[secondIndex], entry) < 0
    ) {
      merged.push(second[secondIndex]);
      secondIndex += 1;
    }
    merged.push(entry);
  }
  return merged.concat(second.slice(secondIndex));
}

/** Returns a function that lists entries newest first, sorting only those changed since its last call. */
export function createEntrySorter(): (rows: EntriesById) => JournalEntry[] {
  let previousRows: EntriesById = {};
  let sortedEntries: JournalEntry[] = [];
  return rows => {
    if (rows !== previousRows) {
      const unchanged = sortedEntries.filter(entry => rows[entry.id] === entry);
      const changed = Object.values(rows)
        .filter(entry => previousRows[entry.id] !== entry)
        .sort(compareNewestFirst);
      sortedEntries = mergeSortedEntries(unchanged, changed);
      previousRows = rows;
    }
    return sortedEntries;
  };
}
