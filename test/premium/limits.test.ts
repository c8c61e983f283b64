import { selectLimits } from '../../src/premium/selectors';
import { startTestApp } from '../support/testApp';

test('a free user has the free limits and ads', async () => {
  const app = await startTestApp();
  expect(app.select(selectLimits)).toEqual({
    moodTapsPerDay: 3,
    anotherPerTap: 5,
    journalEntries: 30,
    premiumTexts: false,
    premiumPrograms: false,
    premiumBackgrounds: false,
    showsAds: true,
  });
});

test.each(['active', 'grace'])('status %s lifts every limit', async status => {
  const app = await startTestApp({ controls: { billing: { status } } });
  expect(app.select(selectLimits)).toEqual({
    moodTapsPerDay: Infinity,
    anotherPerTap: Infinity,
    journalEntries: Infinity,
    premiumTexts: true,
    premiumPrograms: true,
    premiumBackgrounds: true,
    showsAds: false,
  });
});

test('expiry restores the free limits', async () => {
  const app = await startTestApp({
    controls: { billing: { status: 'active' } },
  });
  await app.setControl('billing', { status: 'expired' });
  expect(app.select(selectLimits).moodTapsPerDay).toBe(3);
});
