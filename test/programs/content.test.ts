import { LANGUAGES } from '../../src/i18n/language';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';

const { programs } = BUILT_IN_BUNDLE;

/** Returns "program day language" for each reflection that fails `isValid`. */
function findInvalidReflections(isValid) {
  return programs.flatMap(program =>
    program.days.flatMap(day =>
      LANGUAGES.filter(language => !isValid(day.reflection[language])).map(
        language => `${program.id} ${day.dayIndex} ${language}`,
      ),
    ),
  );
}

test('only the first program is free', () => {
  expect(programs.filter(program => !program.premium)).toEqual([programs[0]]);
});

test('each reflection has 80 to 150 words', () => {
  expect(
    findInvalidReflections(reflection => {
      const wordCount = reflection.split(/\s+/).length;
      return wordCount >= 80 && wordCount <= 150;
    }),
  ).toEqual([]);
});

test('each reflection has two paragraphs', () => {
  expect(
    findInvalidReflections(reflection => reflection.split('\n\n').length === 2),
  ).toEqual([]);
});

test('no two days use the same text', () => {
  const textIds = programs.flatMap(program =>
    program.days.map(day => day.textId),
  );
  expect([...new Set(textIds)]).toEqual(textIds);
});
