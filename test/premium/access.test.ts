import fc from 'fast-check';
import {
  applyClockReading,
  applyStoreAnswer,
  getAccessStatus,
} from '../../src/premium/access';
import { entitlementDocument } from '../../src/premium/tables';
import { FREE_ENTITLEMENT } from '../../src/services/billingService';
import { DAY_MS } from '../../src/time/units';

const CHECKED_AT = Date.parse('2027-01-15T07:00:00Z');
const ACTIVE = { ...FREE_ENTITLEMENT, status: 'active', plan: 'monthly' };

const addDays = dayCount => CHECKED_AT + dayCount * DAY_MS;
const createCache = changes =>
  applyStoreAnswer(
    entitlementDocument.defaultValue,
    { ...ACTIVE, ...changes },
    CHECKED_AT,
  );

test.each(['active', 'grace'])(
  'status %s is trusted for exactly 7 days',
  status => {
    const cached = createCache({ status });
    expect(getAccessStatus(cached, addDays(7))).toBe(status);
    expect(getAccessStatus(cached, addDays(7) + 1)).toBe('unverified');
  },
);

test('periodEnd alone does not end access', () => {
  const cached = createCache({ periodEnd: '2027-01-16T07:00:00.000Z' });
  expect(getAccessStatus(cached, addDays(5))).toBe('active');
});

test.each([
  [null, 3, 'active'],
  [null, 8, 'expired'],
  ['2027-02-15T07:00:00.000Z', 3, 'active'],
  ['2027-02-15T07:00:00.000Z', 8, 'unverified'],
  ['2027-01-16T07:00:00.000Z', 3, 'expired'],
])(
  'C35: with periodEnd %s, an empty answer after %i days gives %s',
  (periodEnd, dayCount, expected) => {
    const now = addDays(dayCount);
    const cached = applyStoreAnswer(
      createCache({ periodEnd }),
      FREE_ENTITLEMENT,
      now,
    );
    expect(getAccessStatus(cached, now)).toBe(expected);
  },
);

test('a later answer keeps the e-mail address', () => {
  const cached = createCache({ customerEmail: 'ayse@example.com' });
  expect(applyStoreAnswer(cached, ACTIVE, addDays(1)).customerEmail).toBe(
    'ayse@example.com',
  );
});

test('trust lasts 7 days of elapsed time, however often the clock is set back', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(400), { maxLength: 12 }), dailyRollbackDays => {
      let cached = createCache();
      let now = CHECKED_AT;
      for (const rollbackDays of dailyRollbackDays) {
        now += DAY_MS;
        cached = applyClockReading(cached, now);
        now -= rollbackDays * DAY_MS;
        cached = applyClockReading(cached, now);
      }
      expect(getAccessStatus(cached, now)).toBe(
        dailyRollbackDays.length <= 7 ? 'active' : 'unverified',
      );
    }),
  );
});

test('an active answer gives 7 days of trust after any clock history', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -9000, max: 9000 })), dayOffsets => {
      const cached = dayOffsets
        .map(addDays)
        .reduce(applyClockReading, createCache());
      expect(
        getAccessStatus(
          applyStoreAnswer(cached, ACTIVE, addDays(1)),
          addDays(8),
        ),
      ).toBe('active');
    }),
  );
});
