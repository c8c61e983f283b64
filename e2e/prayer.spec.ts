import { expect, test } from './support/fixtures';

const MWL_DOCUMENTS = { prayerSettings: { method: 'mwl' } };

function getRow(page, name) {
  return page.getByRole('group', { name });
}

function getHeading(page, name) {
  return page.getByRole('heading', { name });
}

test.describe('Times', () => {
  test('C1: shows the city’s times on a device in another zone', async ({
    app,
    page,
  }) => {
    await app.open('times', {
      now: '2027-01-15T02:00Z',
      controls: { device: { timeZone: 'America/Los_Angeles' } },
    });

    await expect(getHeading(page, 'Friday, January 15')).toBeVisible();
    await expect(getRow(page, 'Fajr')).toContainText('Imsak06:50');
    await expect(getRow(page, 'Maghrib')).toContainText('Iftar18:06');
  });

  test('the current row follows the clock', async ({ app, page }) => {
    await app.open('times', { now: '2027-01-15T18:05+03:00' });
    await expect(getRow(page, 'Asr')).toContainText('now');

    await app.setNow('2027-01-15T18:06+03:00');

    await expect(getRow(page, 'Maghrib')).toContainText('now');
  });

  test('C6: the stepper ends after 30 days, across a clock change', async ({
    app,
    page,
  }) => {
    await app.open('times', { city: 'berlin', now: '2027-03-27T23:30+01:00' });

    for (let stepCount = 0; stepCount < 30; stepCount += 1) {
      await app.getButton('Next day').click();
    }

    await expect(getHeading(page, /26 April/)).toBeVisible();
    await expect(app.getButton('Next day')).toBeDisabled();
  });

  test('a swipe to the left shows the next day', async ({ app, page }) => {
    await app.open('times');
    const box = await getRow(page, 'Dhuhr').boundingBox();

    await page.mouse.move(box.x + 240, box.y + 20);
    await page.mouse.down();
    await page.mouse.move(box.x + 80, box.y + 20, { steps: 8 });
    await page.mouse.up();

    await expect(getHeading(page, 'January 16')).toBeVisible();
  });

  test('Today returns to the current day', async ({ app, page }) => {
    await app.open('times');
    await app.getButton('Previous day').click();

    await app.getButton('Today').click();

    await expect(getHeading(page, 'January 15')).toBeVisible();
  });

  test('a resume returns to the current day', async ({ app, page }) => {
    await app.open('times');
    await app.getButton('Next day').click();

    await app.setControl('device', { appState: 'background' });
    await app.setControl('device', { appState: 'active' });

    await expect(getHeading(page, 'January 15')).toBeVisible();
  });

  test('C4: the notice names the estimated times', async ({ app, page }) => {
    await app.open('times', {
      city: 'berlin',
      now: '2027-06-21T12:00Z',
      documents: MWL_DOCUMENTS,
    });

    await expect(page.getByText('estimated: Fajr, Isha.')).toBeVisible();
  });

  test('C5: an Isha after midnight is marked', async ({ app, page }) => {
    await app.open('times', {
      city: 'paris',
      now: '2027-06-01T12:00Z',
      documents: MWL_DOCUMENTS,
    });

    await expect(getRow(page, 'Isha')).toContainText('00:32next day');
  });

  test('one tap shows the reason for a time', async ({ app, page }) => {
    await app.open('times');

    await app.getButton('Diyanet, how the times are calculated').click();

    await expect(page.getByRole('dialog')).toContainText(
      'The sun has set and the fast ends. The method’s safety margin: +7 min.',
    );
  });
});

test.describe('Month table', () => {
  test('opens at today, with both dates', async ({ app, page }) => {
    await app.open('times/month', { now: '2027-01-30T10:00+03:00' });

    await expect(
      getRow(page, /^Today, .*January 30, 22 Sha’ban 1448/),
    ).toBeInViewport();
  });

  test('steps to another month', async ({ app, page }) => {
    await app.open('times/month');

    await app.getButton('Next month').click();

    await expect(
      getRow(page, /February 8, 1 Ramadan.*Dhuhr 13:23/),
    ).toBeVisible();
  });

  test('shows Ramadan from its first to its last day', async ({
    app,
    page,
  }) => {
    await app.open('times/month');

    await page.getByRole('radio', { name: 'Ramadan' }).click();
    await getRow(page, /February 8, 1 Ramadan/).hover();
    await page.mouse.wheel(0, 2000);

    await expect(getRow(page, /March 8, 29 Ramadan/)).toBeInViewport();
  });

  test('follows a 12-hour clock', async ({ app, page }) => {
    await app.open('times/month', {
      controls: { device: { uses24HourClock: false } },
    });

    await expect(
      getRow(page, /^Today/).getByText('6:06', { exact: true }),
    ).toBeVisible();
  });
});

test.describe('Prayer settings', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open('settings');
    await page.getByRole('button', { name: 'Madhab for Asr' }).click();
  });

  test('C10: the Hanafi madhab moves Asr', async ({ app, page }) => {
    await page.getByRole('radio', { name: 'Hanafi' }).click();
    await app.waitUntilIdle();
    await app.restart('times');

    await expect(getRow(page, 'Asr')).toContainText('16:23');
  });

  test('another method separates imsak from Fajr', async ({ app, page }) => {
    await page.getByRole('radio', { name: 'Muslim World League' }).click();
    await app.waitUntilIdle();
    await app.restart('times');

    await expect(getRow(page, 'Fajr')).toContainText('Imsak 06:40');
  });

  test('an adjustment shows the resulting time', async ({ app }) => {
    await app.getButton('Increase: Maghrib').click({ clickCount: 3 });

    await expect(app.getText('+3 min')).toBeVisible();
    await expect(app.getText('18:09')).toBeVisible();
  });

  test('a reset restores the method’s time', async ({ app }) => {
    await app.getButton('Increase: Maghrib').click();

    await app.getButton('Reset adjustments').click();

    await expect(app.getText('18:06')).toBeVisible();
  });
});

test('the month table opens another month at its first day and this month at today', async ({
  app,
  page,
}) => {
  await app.open('times/month', { now: '2027-01-28T10:00:00+03:00' });
  await app.getButton('Next month').click();
  await expect(
    page.getByRole('group', { name: 'February 1,' }),
  ).toBeInViewport();
  await app.getButton('Previous month').click();
  await expect(page.getByRole('group', { name: /^Today,/ })).toBeInViewport();
});
