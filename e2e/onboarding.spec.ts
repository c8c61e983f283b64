import { selectSearchResult } from './support/cities';
import { expect, test } from './support/fixtures';

async function openCityStep(app, scenario = {}) {
  await app.open('', { city: null, ...scenario });
  await app.getButton('Continue').click();
}

test('acceptance check 1: onboarding with Istanbul leads to six times and a running countdown', async ({
  app,
  page,
}) => {
  await openCityStep(app, {
    now: null,
    controls: { network: { condition: 'offline' } },
  });
  await selectSearchResult(page, 'Istanbul');
  await app.getButton('Get started').click();

  const times = page.getByRole('list', { name: /Today.s prayer times/ });
  await expect(times.getByRole('listitem')).toHaveCount(6);
  const timer = page.getByRole('timer');
  await expect(timer).toHaveText(/\d\d:\d\d:\d\d/);
  await expect(timer).not.toHaveText(await timer.innerText());
});

test('the device language is preselected and a new one applies at once', async ({
  app,
  page,
}) => {
  await app.open('', { city: null, language: 'de' });
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(app.getText('Ferah’a hoş geldin')).toBeVisible();
});

for (const [position, method] of [
  ['berlin', 'Diyanet'],
  ['newYork', 'ISNA'],
]) {
  test(`a GPS fix in ${position} preselects ${method}`, async ({
    app,
    page,
  }) => {
    await openCityStep(app, { controls: { location: { position } } });
    await app.getButton('Use my location').click();
    await expect(page.getByRole('radio', { name: method })).toBeChecked();
  });
}

test('the chosen madhab applies after a restart', async ({ app, page }) => {
  await openCityStep(app);
  await selectSearchResult(page, 'Istanbul');
  const hanafiChoice = page.getByRole('radio', { name: 'Hanafi' });
  const [asrTime] = (await hanafiChoice.innerText()).match(/\d\d:\d\d/);
  await hanafiChoice.click();
  await app.getButton('Get started').click();
  await page.getByRole('timer').waitFor();

  await app.restart();
  await expect(
    page.getByRole('listitem').filter({ hasText: 'Asr' }),
  ).toContainText(asrTime);
});

test('C14: a denied location permission leads to the search', async ({
  app,
  page,
}) => {
  await openCityStep(app, { controls: { location: { permission: 'denied' } } });
  await app.getButton('Use my location').click();
  await expect(
    page.getByText('does not have access to your location'),
  ).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('C14: a GPS request that hangs times out and leads to the search', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await openCityStep(app, { controls: { location: { signal: 'hanging' } } });
  await app.getButton('Use my location').click();
  await expect(app.getButton('Finding your location…')).toBeVisible();
  await page.clock.fastForward(13_000);
  await expect(page.getByText('could not be found')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('Back keeps the selected city', async ({ app, page }) => {
  await openCityStep(app);
  await selectSearchResult(page, 'Ankara');
  await app.getButton('Back').click();
  await app.getButton('Back').click();
  await app.getButton('Continue').click();
  await page.getByRole('button', { name: 'Ankara' }).click();
  await expect(
    page.getByRole('progressbar', { name: 'Step 3 of 3' }),
  ).toBeVisible();
});

test('a failed save can be retried from the last step', async ({
  app,
  page,
}) => {
  await openCityStep(app);
  await selectSearchResult(page, 'Ankara');
  await app.setControl('storage', { failure: 'writes' });
  await app.getButton('Get started').click();
  await expect(page.getByText('could not be saved')).toBeVisible();

  await app.setControl('storage', { failure: 'none' });
  await app.getButton('Get started').click();
  await expect(page.getByRole('timer')).toBeVisible();
});
