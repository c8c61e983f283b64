import { getPhoneUrl, selectHelpline } from '../../src/library/helpline';
import { startTestApp } from '../support/testApp';

test('a Turkish phone in Berlin gets the German helpline', async () => {
  const app = await startTestApp({
    city: 'berlin',
    controls: { device: { country: 'TR' } },
  });
  expect(getPhoneUrl(app.select(selectHelpline))).toBe('tel:08001110111');
});

test('a country without a verified number gets none', async () => {
  const app = await startTestApp({ city: 'makkah' });
  expect(app.select(selectHelpline)).toBeUndefined();
});
