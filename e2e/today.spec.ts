import { expect, test } from './support/fixtures';

test("acceptance check 2: after Isha the countdown targets tomorrow's Fajr", async ({
  app,
  page,
}) => {
  await app.open('today', { now: '2027-01-14T23:00+03:00' });

  await expect(app.getText('Fajr in')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('07:50:00');
});

test("C1: times and date are the city's when the device is in Los Angeles", async ({
  app,
  page,
}) => {
  await app.open('today', {
    now: '2027-01-15T02:00Z',
    controls: { device: { timeZone: 'America/Los_Angeles' } },
  });

  await expect(app.getText('Imsak 06:50')).toBeVisible();
  await expect(page.getByText(/^Friday/)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('01:50:00');
});

test.describe('with a running clock', () => {
  async function openAt({ app, page }, timestamp) {
    await page.clock.install({ time: Date.parse(timestamp) - 600_000 });
    await app.open('today', { now: null });
    await page.clock.pauseAt(timestamp);
  }

  test('the countdown ticks each second', async ({ app, page }) => {
    await openAt({ app, page }, '2027-01-15T06:40:00+03:00');

    await page.clock.runFor(3000);

    await expect(page.getByRole('timer')).toHaveText('00:09:57');
  });

  test('the countdown moves on when the prayer begins', async ({
    app,
    page,
  }) => {
    await openAt({ app, page }, '2027-01-15T06:49:59+03:00');

    await page.clock.runFor(1000);

    await expect(app.getText('Sunrise in')).toBeVisible();
  });

  test('the date turns at midnight', async ({ app, page }) => {
    await openAt({ app, page }, '2027-01-15T23:59:59+03:00');

    await page.clock.runFor(1000);

    await expect(page.getByText(/^Saturday/)).toBeVisible();
  });

  test('C21: the countdown stops in the background and is right on resume', async ({
    app,
    page,
  }) => {
    await openAt({ app, page }, '2027-01-15T06:40:00+03:00');
    await app.setControl('device', { appState: 'background' });
    await page.clock.runFor(90_000);
    await expect(page.getByRole('timer')).toHaveText('00:10:00');

    await app.setControl('device', { appState: 'active' });

    await expect(page.getByRole('timer')).toHaveText('00:08:30');
  });
});

for (const [language, deviceLanguage, expectedLabel] of [
  ['tr', 'en', 'İkindi'],
  ['en', 'tr', 'Maghrib'],
]) {
  test(`C38: ${expectedLabel} keeps its letters when the device's language is ${deviceLanguage}`, async ({
    app,
    page,
  }) => {
    await app.open('today', {
      language,
      controls: { device: { languageCodes: [deviceLanguage] } },
    });

    await expect(page.getByRole('list')).toContainText(expectedLabel, {
      useInnerText: true,
    });
  });
}

test('a holy night shows as tonight from Maghrib until Fajr', async ({
  app,
}) => {
  const row = app.getButton('Laylat al-Qadr Tonight');
  await app.open('today', { city: 'berlin', now: '2027-03-05T21:00+01:00' });
  await expect(row).toBeVisible();

  await app.setNow('2027-03-06T04:48+01:00');
  await expect(app.getText('00:01:00').first()).toBeVisible();
  await expect(row).toBeVisible();

  await app.setNow('2027-03-06T04:49+01:00');
  await expect(app.getText('Laylat al-Qadr')).toBeHidden();
});

test("after Maghrib, imsak is tomorrow's and the six times stay today's", async ({
  app,
  page,
}) => {
  await app.open('today', { city: 'berlin', now: '2027-03-05T21:00+01:00' });

  await expect(app.getText('Tomorrow:')).toBeVisible();
  await expect(app.getText('Imsak 04:49')).toBeVisible();
  await expect(page.getByRole('listitem').first()).toContainText('04:51');
});

test("after midnight, the coming imsak is not called tomorrow's", async ({
  app,
}) => {
  await app.open('today', { city: 'berlin', now: '2027-03-06T00:00+01:00' });

  await expect(app.getText('Imsak 04:49')).toBeVisible();
  await expect(app.getText('Tomorrow:')).toBeHidden();
});

test("outside Ramadan, iftar becomes tomorrow's at Maghrib", async ({
  app,
}) => {
  await app.open('today', { now: '2027-01-15T18:05+03:00' });
  await expect(app.getText('Iftar 18:06')).toBeVisible();

  await app.setNow('2027-01-15T18:06+03:00');

  await expect(app.getText('Iftar 18:07')).toBeVisible();
});
