import { getDefaultMethod } from '../../src/prayer/defaults';

test.each([
  ['tr', 'US', 'diyanet'],
  ['de', 'DE', 'diyanet'],
  ['en', 'NL', 'diyanet'],
  ['en', 'CA', 'isna'],
  ['de', 'SA', 'ummalqura'],
  ['en', 'GB', 'mwl'],
  ['en', '', 'mwl'],
])(
  'language %s in country "%s" preselects %s',
  (language, country, expected) => {
    expect(getDefaultMethod(language, country)).toBe(expected);
  },
);
