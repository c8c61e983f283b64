import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';

const { moods, programs, supplications, texts } = BUILT_IN_BUNDLE;

test.each([
  [360, 'texts', texts],
  [80, 'hadith', texts.filter(text => text.kind === 'hadith')],
  [120, 'daily verses', texts.filter(text => text.daily)],
  [70, 'supplications', supplications],
  [12, 'moods', moods],
  [7, 'programs', programs],
])('the bundle has at least %i %s', (minCount, _, entries) => {
  expect(entries.length).toBeGreaterThanOrEqual(minCount);
});

test.each(moods)('$id has at least 40 texts, 24 of them free', ({ id }) => {
  const moodTexts = texts.filter(text => text.moodIds.includes(id));
  expect(moodTexts.length).toBeGreaterThanOrEqual(40);
  expect(moodTexts.filter(text => !text.premium).length).toBeGreaterThanOrEqual(
    24,
  );
});

test('gratitude is the only free program', () => {
  const freePrograms = programs.filter(program => !program.premium);
  expect(freePrograms.map(program => program.id)).toEqual(['gratitude']);
});
