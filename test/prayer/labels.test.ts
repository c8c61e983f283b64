import { getTranslator } from '../../src/i18n/i18n';
import { getPrayerLabel } from '../../src/prayer/labels';

test.each([
  ['diyanet', 'İmsak'],
  ['mwl', 'Sabah'],
])('with %s, the Turkish label of Fajr is %s', (method, expected) => {
  expect(getPrayerLabel(getTranslator('tr'), 'fajr', method)).toBe(expected);
});
