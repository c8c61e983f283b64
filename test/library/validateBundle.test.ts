import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import { validateBundle } from '../../src/library/validateBundle';
import { createNextBundle } from '../support/contentServer';

test('the built-in bundle is valid', () => {
  expect(validateBundle(BUILT_IN_BUNDLE).issues).toBeUndefined();
});

test.each([
  ['a newer format', 'formatVersion', bundle => (bundle.formatVersion = 2)],
  [
    'no daily verse',
    'texts',
    ({ texts }) => texts.forEach(text => (text.daily = false)),
  ],
  [
    'a mood without a text',
    'moods.0',
    ({ moods }) => moods.unshift({ ...moods[0], id: 'awe' }),
  ],
  ['surah 115', 'texts.0.source', ({ texts }) => (texts[0].source = '115:1')],
  [
    'an id that is not its source’s',
    'texts.0',
    ({ texts }) => (texts[0].id = 'quran-9-999'),
  ],
  ['a missing surah name', 'surahNames', ({ surahNames }) => surahNames.pop()],
  [
    'a day without a supplication',
    'supplicationSchedule.byDayOfYearHijri',
    bundle => bundle.supplicationSchedule.byDayOfYearHijri.pop(),
  ],
  [
    'no after-prayer dhikr',
    'dhikr.afterPrayer',
    ({ dhikr }) => (dhikr.afterPrayer = []),
  ],
  [
    'a dhikr count of 0',
    'dhikr.phrases.0.count',
    ({ dhikr }) => (dhikr.phrases[0].count = 0),
  ],
  [
    'a program of 6 days',
    'programs.0.days',
    ({ programs }) => programs[0].days.pop(),
  ],
  [
    'Hijri month 13',
    'events.0.hijriMonth',
    ({ events }) => (events[0].hijriMonth = 13),
  ],
  [
    'a month start far from Umm al-Qura’s',
    'diyanetMonths.0.start',
    ({ diyanetMonths }) => (diyanetMonths[0].start = '2000-01-01'),
  ],
  [
    'a month start in year 0',
    'diyanetMonths.0.start',
    ({ diyanetMonths }) => (diyanetMonths[0].start = '0000-01-01'),
  ],
  [
    'a dial code as a phone number',
    'helplines.0.phone',
    ({ helplines }) => (helplines[0].phone = '*21#'),
  ],
])('a bundle with %s has an issue at %s', (_, expectedPath, edit) => {
  const { issues } = validateBundle(createNextBundle(BUILT_IN_BUNDLE, edit));
  expect(issues.map(issue => issue.path)).toContain(expectedPath);
});
