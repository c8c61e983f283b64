import { expect, test } from './support/fixtures';

async function chooseOption(page, rowTitle, choiceLabel) {
  await page.getByRole('button', { name: rowTitle }).click();
  await page.getByRole('radio', { name: choiceLabel }).click();
}

test('acceptance check 10: a language change shows at once on Today', async ({
  app,
  page,
}) => {
  await app.open('settings');

  await chooseOption(page, 'Language', 'Deutsch');
  await app.getButton('Zurück').click();

  await expect(app.getButton('Wie fühlst du dich?')).toBeVisible();
});

test('the dark appearance overrides a light system and survives a restart', async ({
  app,
  page,
}) => {
  await app.open('settings');

  await chooseOption(page, 'Appearance', 'Dark');
  await app.waitUntilIdle();
  await app.restart();

  await expect(app.getButton('How do you feel?')).toHaveCSS(
    'background-color',
    'rgb(70, 160, 129)',
  );
});

test('a setting that cannot be saved says so and keeps its value', async ({
  app,
  page,
}) => {
  await app.open('settings');
  await app.setControl('storage', { failure: 'writes' });

  await chooseOption(page, 'Language', 'Deutsch');

  await expect(page.getByRole('status')).toContainText('could not be saved');
  await expect(app.getButton('Language English')).toBeVisible();
});

test('a failed read at launch offers a retry', async ({ app }) => {
  await app.open();
  await app.setControl('storage', { failure: 'reads' });
  await app.restart();

  await app.setControl('storage', { failure: 'none' });
  await app.getButton('Try again').click();

  await expect(app.getButton('How do you feel?')).toBeVisible();
});

test('a render error shows a way back to Today', async ({ app }) => {
  await app.open('calendar');
  // Intl throws on the malformed locale tag.
  await app.setControl('device', { country: '!' });
  await expect(app.getText('Something went wrong')).toBeVisible();

  await app.setControl('device', { country: 'TR' });
  await app.getButton('Back to Today').click();

  await expect(app.getButton('How do you feel?')).toBeVisible();
});

test('a tablet shows a centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.open();

  expect(await app.getButton('How do you feel?').boundingBox()).toMatchObject({
    x: 126,
    width: 568,
  });
});

test("a wide window shows the app beside a panel that sets the app's clock", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.open();

  const clockField = page.getByLabel('Date and time');
  await clockField.fill('2027-01-15T17:00+03:00');
  await clockField.press('Enter');

  await expect(
    page.frameLocator('iframe').getByText('Maghrib in'),
  ).toBeVisible();
});
