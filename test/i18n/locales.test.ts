import { i18n } from '../../src/i18n/i18n';
import { resolveLanguage } from '../../src/i18n/language';

function listEntries(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const entries = listEntries(i18n.getResourceBundle(language, 'translation'));
  return Object.fromEntries(
    entries.map(([key, value]) => [key, new Set(value.match(/{{\w+}}/g))]),
  );
}

test.each(['tr', 'de'])(
  '%s has the same keys and placeholders as English',
  language => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  },
);

test.each([
  [['ar', 'de', 'tr'], 'de'],
  [['fr'], 'en'],
])('device languages %j resolve to %s', (preferredCodes, expected) => {
  expect(resolveLanguage(preferredCodes)).toBe(expected);
});
