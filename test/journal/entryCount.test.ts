const { PluralRules } = Intl;

afterEach(() => {
  Intl.PluralRules = PluralRules;
});

test.each([
  ['de', 1, '1 Eintrag'],
  ['de', 2, '2 Einträge'],
  ['de', 10_000, '10.000 Einträge'],
  ['en', 1, '1 entry'],
  ['en', 0, '0 entries'],
  ['tr', 2, '2 kayıt'],
])(
  'C37: without Intl.PluralRules, %s counts %i as "%s"',
  (language, count, expected) => {
    delete Intl.PluralRules;
    jest.isolateModules(() => {
      const { getTranslator } = require('../../src/i18n/i18n');
      expect(getTranslator(language)('journal.entryCount', { count })).toBe(
        expected,
      );
    });
  },
);
