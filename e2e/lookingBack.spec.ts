import { SAMPLE_HISTORY } from '../dev/sampleData/lookingBack';
import { expect, test } from './support/fixtures';

const HISTORY = { rows: SAMPLE_HISTORY };
const LOCKED = { ...HISTORY, documents: { journalLock: { isEnabled: true } } };

test('a day shows its entries, program days and texts', async ({
  app,
  page,
}) => {
  await app.open('journal', HISTORY);
  await app.restart('journal');
  await app.getButton('Looking back').click();
  await page
    .getByRole('radio', { name: 'Anxiety, Hope, 1 entry, 1 program day' })
    .click();
  await expect(app.getText('Before the exam')).toBeVisible();
  await expect(app.getText('Day 1')).toBeVisible();
  await expect(page.getByRole('button', { name: '16:40' })).toBeVisible();
});

test('an earlier month loads its moods', async ({ app, page }) => {
  await app.open('journal', HISTORY);
  await app.restart('journal');
  await app.getButton('Looking back').click();
  await expect(app.getButton('Next month')).toBeDisabled();
  await app.getButton('Previous month').click();
  await expect(page.getByRole('radio', { name: /30.*Hope/ })).toBeVisible();
});

test('the lock covers the month', async ({ app, page }) => {
  await app.open('journal', LOCKED);
  await app.getButton('Looking back').click();
  await expect(app.getButton('Back')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await app.getButton('Unlock').click();
  await expect(page.getByRole('radio')).toHaveCount(31);
});

test('a mood offers the last entry, and shows its words only after a tap', async ({
  app,
  page,
}) => {
  await app.open('moods', HISTORY);
  await app.getButton('Anxiety').click();
  await expect(app.getButton('Show what you wrote')).toBeVisible();
  await expect(page.getByText('Before the exam')).toHaveCount(0);
  await app.getButton('Show what you wrote').click();
  await expect(app.getText('Before the exam')).toBeVisible();
});

test('the lock covers the last time', async ({ app, page }) => {
  await app.open('moods', LOCKED);
  await app.getButton('Anxiety').click();
  const unlockRow = page.getByRole('button', { name: 'Unlock your journal' });
  await expect(unlockRow).toBeVisible();
  await expect(page.getByText('Last time you felt')).toHaveCount(0);
  await unlockRow.click();
  await expect(page.getByText('Last time you felt')).toBeVisible();
});
