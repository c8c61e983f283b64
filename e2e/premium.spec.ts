import { EXHAUSTED_DRAW_STATE } from '../dev/sampleData/draws';
import { expect, test } from './support/fixtures';

const getEmailField = page =>
  page.getByRole('textbox', { name: 'Email (optional)' });

test('the paywall shows both plans and the computed saving', async ({
  app,
  page,
}) => {
  await app.open('premium');
  await expect(
    page.getByRole('radio', { name: /Yearly.*€19\.99.*Save 44%/ }),
  ).toBeChecked();
  await expect(
    page.getByRole('radio', { name: /Monthly.*€2\.99/ }),
  ).not.toBeChecked();
});

test('a purchase from Settings returns there with its status', async ({
  app,
  page,
}) => {
  await app.open('settings');
  await page.getByRole('button', { name: 'Free version' }).click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await getEmailField(page).fill(' Ayse@Example.com ');
  await app.getButton('Subscribe').click();
  await expect(app.getText('You have Premium')).toBeVisible();
  await app.getButton('Continue').click();
  await expect(
    page.getByRole('button', { name: 'Premium is active' }),
  ).toContainText(/Monthly · paid until .*February.* 2027 · ayse@example\.com/);
});

test('an invalid e-mail address shows its error and starts no purchase', async ({
  app,
  page,
}) => {
  await app.open('premium');
  await getEmailField(page).fill('ayse@');
  await app.getButton('Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('Check the address');
  await expect(getEmailField(page)).toBeFocused();
  expect((await app.getControl('billing')).status).toBe('free');
});

test('a pending purchase unlocks Premium when it completes', async ({
  app,
  page,
}) => {
  await app.open('premium', {
    controls: { billing: { purchaseOutcome: 'pending' } },
  });
  await app.getButton('Subscribe').click();
  await expect(page.getByText('waiting for approval')).toBeVisible();
  await app.setControl('billing', { status: 'active' });
  await expect(app.getText('You have Premium')).toBeVisible();
});

test('a cancelled purchase shows no error and keeps the form', async ({
  app,
  page,
}) => {
  await app.open('premium', {
    controls: { billing: { purchaseOutcome: 'failed' } },
  });
  await getEmailField(page).fill('ayse@example.com');
  await app.getButton('Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('did not go through');
  await app.setControl('billing', { purchaseOutcome: 'cancelled' });
  await app.getButton('Subscribe').click();
  await expect(app.getButton('Restore purchase')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(getEmailField(page)).toHaveValue('ayse@example.com');
});

test('offline without known prices, the paywall offers a retry', async ({
  app,
  page,
}) => {
  await app.open('premium', {
    controls: { network: { condition: 'offline' } },
  });
  await expect(page.getByText('The prices could not be loaded')).toBeVisible();
  await app.setControl('network', { condition: 'online' });
  await app.getButton('Try again').click();
  await expect(app.getText('€19.99')).toBeVisible();
});

test('offline, the paywall shows the last known prices', async ({
  app,
  page,
}) => {
  await app.open('premium');
  await app.getText('€19.99').waitFor();
  await app.setControl('network', { condition: 'offline' });
  await app.restart('premium');
  await expect(page.getByText('last known prices')).toBeVisible();
  await expect(app.getText('€19.99')).toBeVisible();
});

test('Restore says when the store has no subscription', async ({
  app,
  page,
}) => {
  await app.open('premium');
  await app.getButton('Restore purchase').click();
  await expect(
    page.getByText('No active subscription was found'),
  ).toBeVisible();
});

test('C35: Premium pauses after 8 days offline, and Restore resumes it', async ({
  app,
}) => {
  await app.open('settings', { controls: { billing: { status: 'active' } } });
  await app.setControl('network', { condition: 'offline' });
  await app.setNow('2027-01-23T10:00:00+03:00');
  await expect(app.getText('Premium is paused')).toBeVisible();
  await app.setControl('network', { condition: 'online' });
  await app.getButton('Restore purchase').click();
  await expect(app.getText('Premium is active')).toBeVisible();
});

test('the management link opens the store page', async ({ app, page }) => {
  await app.open('settings', { controls: { billing: { status: 'active' } } });
  await page.evaluate(() => {
    window.ferahDev.runtime.services.device.openUrl = async url => {
      window.openedUrl = url;
    };
  });
  await page.getByRole('link', { name: 'Manage subscription' }).click();
  expect(await page.evaluate(() => window.openedUrl)).toBe(
    'https://apps.apple.com/account/subscriptions',
  );
});

for (const name of ['Privacy', 'Terms of use']) {
  test(`the paywall links to ${name}`, async ({ app, page }) => {
    await app.open('premium');
    await page.getByRole('link', { name }).click();
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
  });
}

test('Close leaves the paywall', async ({ app, page }) => {
  await app.open('premium');
  await app.getButton('Close').click();
  await expect(page).toHaveURL(/today/);
});

test.describe('at the draw limit', () => {
  test.beforeEach(async ({ app }) => {
    await app.open('moods', { documents: { drawState: EXHAUSTED_DRAW_STATE } });
    await app.getButton('Patience').click();
    await app.getButton('Subscribe').waitFor();
  });

  test('the paywall names the limit and offers the helpline', async ({
    page,
  }) => {
    await expect(page.getByText('3 times a day for free')).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Talk to someone' }),
    ).toBeVisible();
  });

  test('the prices and Subscribe show without scrolling', async ({
    app,
    page,
  }) => {
    await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Subscribe')).toBeInViewport();
  });

  test('the paywall reopens a text drawn today', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Today’s texts' }).click();
    await page.getByRole('button', { name: '13:28' }).click();
    await expect(app.getButton('Another')).toBeVisible();
  });

  test('a purchase lifts the limit at once', async ({ app }) => {
    await app.getButton('Subscribe').click();
    await app.getButton('Continue').click();
    await app.getButton('Patience').click();
    await expect(app.getButton('Another')).toBeVisible();
  });
});
