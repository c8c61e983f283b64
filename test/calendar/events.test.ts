import fc from 'fast-check';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import {
  getEventsOnDate,
  listEventsInRange,
  listUpcomingEvents,
} from '../../src/calendar/events';
import { configArbitrary, createConfig, dateArbitrary } from './fixtures';

const diyanetConfig = createConfig('diyanet');

function getEventIds(date, config = diyanetConfig) {
  return getEventsOnDate(date, config, BUILT_IN_BUNDLE.events).map(
    ({ id }) => id,
  );
}

function listUpcomingDates(today) {
  return listUpcomingEvents(today, diyanetConfig, BUILT_IN_BUNDLE.events).map(
    ({ date, id }) => [date, id],
  );
}

test('C16: Laylat al-Qadr 1448 is on its eve and on 27 Ramadan', () => {
  expect(
    listEventsInRange(
      '2027-03-01',
      '2027-03-07',
      diyanetConfig,
      BUILT_IN_BUNDLE.events,
    ),
  ).toMatchObject([
    { id: 'kadir', date: '2027-03-05', isEve: true },
    { id: 'kadir', date: '2027-03-06', isEve: false },
  ]);
});

test.each([
  ['2026-12-10', '1 Rajab'],
  ['2027-12-02', '4 Rajab'],
  ['2024-01-11', 'the day before Rajab'],
])('C16: an eve of Regaib is %s, %s', date => {
  expect(
    getEventsOnDate(date, diyanetConfig, BUILT_IN_BUNDLE.events),
  ).toContainEqual(expect.objectContaining({ id: 'regaib', isEve: true }));
});

test.each([
  [29, '2027-03-08'],
  [30, '2024-04-09'],
])('the eve of Eid al-Fitr ends a Ramadan of %i days', (_, date) => {
  expect(getEventIds(date)).toEqual(['eid-fitr-eve']);
});

test.each([
  [-1, '2027-02-09'],
  [1, '2027-02-07'],
])('C15: adjusted by %i, Ramadan begins on %s', (adjustmentDays, date) => {
  expect(getEventIds(date, createConfig('diyanet', adjustmentDays))).toEqual([
    'ramadan-start',
  ]);
});

test.each(['diyanet', 'ummalqura'])(
  'C17: by %s, Eid al-Fitr 1447 is on 20 March 2026',
  source => {
    expect(getEventIds('2026-03-20', createConfig(source))).toEqual([
      'eid-fitr-1',
    ]);
  },
);

test('a holy night on 1 Muharram has its eve in the previous year', () => {
  const event = { kind: 'holy_night', hijriMonth: 1, hijriDay: 1 };
  expect(getEventsOnDate('2027-06-05', diyanetConfig, [event])).toMatchObject([
    { isEve: true },
  ]);
});

describe('upcoming events', () => {
  test('equal the dates that Diyanet publishes, with each festival once', () => {
    expect(listUpcomingDates('2027-01-15')).toEqual([
      ['2027-01-22', 'berat'],
      ['2027-02-08', 'ramadan-start'],
      ['2027-03-05', 'kadir'],
      ['2027-03-08', 'eid-fitr-eve'],
      ['2027-03-09', 'eid-fitr-1'],
      ['2027-05-15', 'eid-adha-eve'],
      ['2027-05-16', 'eid-adha-1'],
      ['2027-06-06', 'hijri-new-year'],
      ['2027-06-15', 'ashura'],
      ['2027-08-13', 'mevlid'],
      ['2027-11-29', 'three-months-start'],
      ['2027-12-02', 'regaib'],
      ['2027-12-24', 'mirac'],
    ]);
  });

  test('include a night that begins today', () => {
    expect(listUpcomingDates('2027-03-05')[0]).toEqual(['2027-03-05', 'kadir']);
  });

  test('skip a night that began yesterday', () => {
    expect(listUpcomingDates('2027-03-06')[0]).toEqual([
      '2027-03-08',
      'eid-fitr-eve',
    ]);
  });

  test('agree with the events of their dates', () => {
    fc.assert(
      fc.property(dateArbitrary, configArbitrary, (today, config) => {
        const occurrences = listUpcomingEvents(
          today,
          config,
          BUILT_IN_BUNDLE.events,
        );
        for (const { id, date } of occurrences) {
          expect(getEventIds(date, config)).toContain(id);
        }
      }),
    );
  });
});
