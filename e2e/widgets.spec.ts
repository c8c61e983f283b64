import { expect, test } from './support/fixtures';

test('acceptance check 10: a language change reaches the widgets', async ({
  app,
  page,
}) => {
  await app.open('settings');

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(async () => {
    const snapshot = JSON.parse((await app.getControl('widgets')).snapshotJson);
    expect(snapshot.verse.entries[0].title).toBe('Vers des Tages');
  }).toPass();
});

test('a second launch writes no widget snapshot', async ({ app }) => {
  await app.open();
  await app.restart();

  expect((await app.getControl('widgets')).writeCount).toBe(1);
});

test('the dev panel shows what the widgets read after 30 days', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1400, height: 1300 });
  await page.addInitScript(() => {
    window.ferahScenario = {};
  });
  await page.goto('/today');
  await expect(page.getByText('Iftar at 18:06')).toBeVisible();

  await page
    .getByLabel('Days later, with the app closed')
    .getByText('30')
    .click();

  await expect(page.getByText('Open Ferah to update this widget.')).toHaveCount(
    3,
  );
});
