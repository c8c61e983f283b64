import fc from 'fast-check';
import {
  createSampleEntries,
  createSampleEntry,
} from '../../dev/sampleData/journal';
import {
  filterEntries,
  getPreview,
  indexEntryBatch,
  parseSearchTerms,
} from '../../src/journal/search';

const ENTRIES = [
  createSampleEntry({
    id: 'thanks',
    type: 'gratitude',
    body: 'Şükür dolu bir gün',
  }),
  createSampleEntry({ id: 'light', title: 'Işık', body: 'Bir sabah' }),
  createSampleEntry({ id: 'faith', type: 'prayer', body: 'İman (ve sabır)' }),
  createSampleEntry({ id: 'street', body: 'Auf der Straße' }),
];

function searchIds(query, type = null) {
  return filterEntries(ENTRIES, type, parseSearchTerms(query)).map(
    entry => entry.id,
  );
}

test.each([
  ['sukur', 'thanks'],
  ['isik', 'light'],
  ['iman', 'faith'],
  ['  ŞÜKÜR ', 'thanks'],
  ['strasse', 'street'],
])('C30: "%s" finds its entry', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test('every word must match, in any order', () => {
  expect(searchIds('gun bir')).toEqual(['thanks']);
});

test('the type narrows a search', () => {
  expect(searchIds('bir', 'thought')).toEqual(['light']);
});

test('punctuation is searched as text', () => {
  expect(searchIds('(ve')).toEqual(['faith']);
  expect(searchIds('.*')).toEqual([]);
});

test('an entry is found by its own body', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), body => {
      const entries = [createSampleEntry({ body })];
      expect(filterEntries(entries, null, parseSearchTerms(body))).toEqual(
        entries,
      );
    }),
  );
});

test('indexed entries are not normalized again by a search', () => {
  const entries = createSampleEntries(500);
  for (let index = 0; index < entries.length;) {
    index = indexEntryBatch(entries, index);
  }
  const normalize = jest.spyOn(String.prototype, 'normalize');
  filterEntries(entries, null, ['sukur']);
  expect(normalize).not.toHaveBeenCalled();
  normalize.mockRestore();
});

test('the preview of a long entry starts shortly before the match', () => {
  const entry = createSampleEntry({
    body: `${'word\n\n'.repeat(50)}çok şükür`,
  });
  expect(getPreview(entry, 'sukur')).toBe('… word word word çok şükür');
});

test('a match in the title leaves the preview at the start', () => {
  const entry = createSampleEntry({
    title: 'Işık',
    body: `First${' word'.repeat(20)}`,
  });
  expect(getPreview(entry, 'isik')).toBe(entry.body);
});

test('a search stops at the limit', () => {
  expect(filterEntries(ENTRIES, null, ['bir'], 1)).toEqual([ENTRIES[0]]);
});
