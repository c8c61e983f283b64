import { expect, test } from './support/fixtures';

const getAdBanner = page =>
  page.getByTestId('ad-banner').filter({ visible: true });

/** Sets `window.wasAdMounted` if a banner is in the page at any moment. */
function observeAdMounts(page) {
  return page.addInitScript(() => {
    window.wasAdMounted = false;
    new MutationObserver(() => {
      window.wasAdMounted ||=
        document.querySelector('[data-testid="ad-banner"]') !== null;
    }).observe(document, { childList: true, subtree: true });
  });
}

test('acceptance check 11: offline with a 3-day-old cache, Premium stays and no ad shows', async ({
  app,
  page,
}) => {
  await observeAdMounts(page);
  await app.open('today', { controls: { billing: { status: 'active' } } });
  await app.setControl('network', { condition: 'offline' });
  await app.setNow('2027-01-18T10:00:00+03:00');
  await app.restart();
  await app.openTab('Calendar');
  await app.openTab('Today');
  await app.getButton('Settings').click();
  await expect(app.getText('Premium is active')).toBeVisible();
  expect(await page.evaluate(() => window.wasAdMounted)).toBe(false);
});

test('no ad flashes for a subscriber without a cache while the store is slow', async ({
  app,
  page,
}) => {
  await observeAdMounts(page);
  await app.open('today', {
    controls: { billing: { status: 'active', response: 'slow' } },
  });
  await app.getButton('Settings').click();
  await app.getText('Premium is active').waitFor();
  expect(await page.evaluate(() => window.wasAdMounted)).toBe(false);
});

for (const path of ['today', 'calendar']) {
  test(`${path} asks a free user for consent inline, before any ad`, async ({
    app,
    page,
  }) => {
    await app.open(path);
    await expect(getAdBanner(page)).toContainText('Allow personalized ads?');
    await expect(page.getByText('Ad placeholder')).toHaveCount(0);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

test('a refusal is stored and gives non-personalized ads', async ({
  app,
  page,
}) => {
  await app.open('calendar');
  await app.getButton('Decline').click();
  await app.waitUntilIdle();
  await app.restart('calendar');
  await expect(getAdBanner(page)).toHaveText(
    'Ad placeholder: non-personalized',
  );
});

test('consent can be withdrawn in Settings', async ({ app, page }) => {
  await app.open('calendar');
  await app.getButton('Allow').click();
  await expect(getAdBanner(page)).toContainText('with an identifier');
  await app.restart('settings');
  await page
    .getByRole('switch', { name: 'Personalized ads', checked: true })
    .click();
  await app.waitUntilIdle();
  await app.restart('calendar');
  await expect(getAdBanner(page)).toHaveText(
    'Ad placeholder: non-personalized',
  );
});

test('the release banner needs no consent and opens the paywall', async ({
  app,
  page,
}) => {
  await app.open('calendar', { controls: { adSlot: { banner: 'release' } } });
  await getAdBanner(page)
    .getByRole('button', { name: 'Ferah Premium' })
    .click();
  await expect(app.getText('Ferah without ads')).toBeVisible();
});
