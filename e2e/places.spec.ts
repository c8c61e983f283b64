import {
  ADJUSTED_MAGHRIB_SCENARIO,
  openCityPicker,
  selectSearchResult,
} from './support/cities';
import { expect, test } from './support/fixtures';

test('a searched city replaces the times, and a recent city restores them', async ({
  app,
  page,
}) => {
  await app.open('times');
  await openCityPicker(page);
  await selectSearchResult(page, 'koeln', 'Cologne');
  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(app.getText('06:50')).toBeHidden();

  await openCityPicker(page, /Cologne/);
  await page.getByRole('button', { name: 'Istanbul' }).click();
  await expect(app.getText('06:50').first()).toBeVisible();
});

test('the search answers while the GeoService is slow', async ({
  app,
  page,
}) => {
  await app.open('times', { controls: { geo: { condition: 'slow' } } });
  await openCityPicker(page);
  await page.getByRole('searchbox').fill('Ereğli');
  await expect(app.getText('Zonguldak, Türkiye')).toBeVisible();
});

test('accepting the offered method switches to it', async ({ app, page }) => {
  await app.open('times');
  await openCityPicker(page);
  await selectSearchResult(page, 'Makkah');
  await app.getButton('Use Umm al-Qura').click();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Umm al-Qura' })).toBeVisible();
});

test('a declined method is neither applied nor offered again', async ({
  app,
  page,
}) => {
  await app.open('times');
  await openCityPicker(page);
  await selectSearchResult(page, 'Makkah');
  await app.getButton('Keep Diyanet').click();

  await openCityPicker(page, /Makkah/);
  await selectSearchResult(page, 'Madinah');
  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Diyanet' })).toBeVisible();
});

test('a failed zone lookup shows a warning until a city is searched', async ({
  app,
  page,
}) => {
  const warning = page.getByText('time zone could not be found');
  await app.open('today', { controls: { geo: { condition: 'failing' } } });
  await openCityPicker(page);
  await app.getButton('Use my location').click();
  await expect(warning).toBeVisible();

  await app.getButton('Change city').click();
  await selectSearchResult(page, 'Bursa');
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(warning).toBeHidden();
});

test.describe('after the device zone changed and the user kept the city', () => {
  const offerText = 'time zone has changed';

  test.beforeEach(async ({ app }) => {
    await app.open('today');
    await app.setControl('device', { timeZone: 'Europe/Berlin' });
    await app.getButton('Keep this city').click();
    await app.waitUntilIdle();
  });

  test('the offer stays hidden after a restart', async ({ app, page }) => {
    await app.restart();
    await expect(page.getByText(offerText)).toBeHidden();
  });

  test('the next trip to that zone shows the offer again', async ({
    app,
    page,
  }) => {
    await app.setControl('device', { timeZone: 'Europe/Istanbul' });
    await app.restart();
    await app.setControl('device', { timeZone: 'Europe/Berlin' });
    await expect(page.getByText(offerText)).toBeVisible();
  });
});

test.describe('with an adjusted Maghrib', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open('times', ADJUSTED_MAGHRIB_SCENARIO);
    await openCityPicker(page);
  });

  test('a new city can reset the adjustment', async ({ app, page }) => {
    await selectSearchResult(page, 'Bursa');
    await app.getButton('Reset').click();

    await expect(app.getText('Diyanet')).toBeVisible();
  });

  test('a kept adjustment shows on Times and in the month table', async ({
    app,
    page,
  }) => {
    await selectSearchResult(page, 'Bursa');
    await app.getButton('Keep').click();
    await expect(app.getText('Diyanet, adjusted')).toBeVisible();

    await app.restart('times/month');

    await expect(app.getText('Method: Diyanet · Maghrib −7 min')).toBeVisible();
  });

  test('the method offer follows the question', async ({ app, page }) => {
    await selectSearchResult(page, 'Makkah');
    await app.getButton('Reset').click();

    await expect(app.getButton('Use Umm al-Qura')).toBeVisible();
  });
});

test('the method offer names the calendar that it would select', async ({
  app,
  page,
}) => {
  await app.open('times');
  await openCityPicker(page);
  await selectSearchResult(page, 'Toronto');

  await expect(
    app.getText('The Hijri calendar would change too, to Umm al-Qura.'),
  ).toBeVisible();
});
