import fc from 'fast-check';
import { LANGUAGES } from '../../src/i18n/language';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import {
  getDailyMessage,
  selectDailyMessage,
} from '../../src/library/dailyMessage';
import { addDays, listDates } from '../../src/time/isoDate';
import { startTestApp } from '../support/testApp';

const dailyIds = BUILT_IN_BUNDLE.texts
  .filter(text => text.daily)
  .map(text => text.id);

function listMessageIds(startDate, language, bundle = BUILT_IN_BUNDLE) {
  return listDates(startDate, dailyIds.length).map(
    date => getDailyMessage(date, language, bundle).id,
  );
}

test('from any date, every daily verse shows before one repeats', () => {
  fc.assert(
    fc.property(
      fc.nat(20_000),
      fc.constantFrom(...LANGUAGES),
      (dayOffset, language) => {
        const messageIds = listMessageIds(
          addDays('2020-01-01', dayOffset),
          language,
        );
        expect(messageIds.sort()).toEqual([...dailyIds].sort());
      },
    ),
  );
});

test('an equal bundle gives the same order', () => {
  expect(listMessageIds('2027-01-15', 'tr', { ...BUILT_IN_BUNDLE })).toEqual(
    listMessageIds('2027-01-15', 'tr'),
  );
});

test('each language has its own order', () => {
  const orders = LANGUAGES.map(language =>
    listMessageIds('2027-01-15', language).join(),
  );
  expect(new Set(orders).size).toBe(LANGUAGES.length);
});

test.each([
  ['2027-01-15T23:59+03:00', '2027-01-15'],
  ['2027-01-16T00:00+03:00', '2027-01-16'],
  ['2027-01-16T03:00+03:00', '2027-01-16'],
])(
  'C26: at %s in Istanbul the message is that of %s',
  async (now, expectedDate) => {
    const app = await startTestApp();
    await app.setNow(now);
    expect(app.select(selectDailyMessage)).toEqual(
      getDailyMessage(expectedDate, 'en', BUILT_IN_BUNDLE),
    );
  },
);

test('the message follows the date of the device, not of the city', async () => {
  const app = await startTestApp({
    now: '2027-01-15T02:00Z',
    controls: { device: { timeZone: 'America/Los_Angeles' } },
  });
  expect(app.select(selectDailyMessage)).toEqual(
    getDailyMessage('2027-01-14', 'en', BUILT_IN_BUNDLE),
  );
});
