import { createSampleEntry } from '../dev/sampleData/journal';
import { createSampleProgress } from '../dev/sampleData/programs';
import { expect, test } from './support/fixtures';

const NOTE = 'Warm bread and a quiet street';

function getProgramCard(page, title = 'Gratitude') {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

function getNoteField(page) {
  return page.getByRole('textbox', { name: 'Your note' });
}

function createScenario(completedCount, lastDate) {
  return {
    rows: {
      programProgress: [
        createSampleProgress('gratitude', completedCount, lastDate),
      ],
    },
  };
}

async function openGratitude({ app, page }, scenario) {
  await app.open('programs', scenario);
  await getProgramCard(page).click();
}

test('acceptance check 7: day 2 is "Available tomorrow" once day 1 is done', async ({
  app,
  page,
}) => {
  await openGratitude({ app, page });
  await app.getButton('Mark done').click();
  await app.openTab('Day 2, available tomorrow');

  await expect(
    page.getByRole('heading', { name: 'Available tomorrow' }),
  ).toBeVisible();
  await expect(app.getButton('Mark done')).toHaveCount(0);
  await app.getButton('Back').click();
  await expect(getProgramCard(page)).toContainText('1/7');
});

test('C26: Today shows the next task at midnight', async ({ app, page }) => {
  await app.open('today', createScenario(1, '2027-01-15'));
  const taskCard = page.getByRole('button', { name: 'Gratitude · Day 2' });
  await expect(taskCard).toContainText('Available tomorrow');

  await app.setNow('2027-01-16T00:00:00+03:00');
  await expect(taskCard).toContainText('Eat or drink one thing');
  await taskCard.click();
  await expect(app.getButton('Mark done')).toBeVisible();
});

test('Today leads to the programs while none is active', async ({
  app,
  page,
}) => {
  await app.open('today');
  await app.getText('Seven-day programs').click();
  await expect(getProgramCard(page)).toContainText('0/7');
});

test('a locked program opens the paywall', async ({ app, page }) => {
  await app.open('programs');
  await getProgramCard(page, 'Patience').click();
  await expect(page).toHaveURL(/premium/);
});

test('an unsaved note survives Back and a killed app', async ({
  app,
  page,
}) => {
  await openGratitude({ app, page });
  await getNoteField(page).fill(NOTE);
  await app.getButton('Back').click();
  await getProgramCard(page).click();
  await expect(getNoteField(page)).toHaveValue(NOTE);

  await app.restart('programs');
  await getProgramCard(page).click();
  await expect(getNoteField(page)).toHaveValue(NOTE);
});

test('a note stays after a failed write and reaches the journal on retry', async ({
  app,
  page,
}) => {
  await openGratitude({ app, page });
  await app.setControl('storage', { failure: 'writes' });
  await getNoteField(page).fill(NOTE);
  await app.getButton('Mark done').click();
  await expect(page.getByText('That could not be saved')).toBeVisible();
  await expect(getNoteField(page)).toHaveValue(NOTE);

  await app.setControl('storage', { failure: 'none' });
  await app.getButton('Mark done').click();
  await expect(app.getText('Note saved to your journal')).toBeVisible();
  await app.restart('journal');
  await expect(
    page.getByRole('button', { name: 'Gratitude · Day 1' }),
  ).toContainText(NOTE);
});

test('the journal lock hides a day’s notes until it is opened', async ({
  app,
  page,
}) => {
  await openGratitude(
    { app, page },
    {
      documents: { journalLock: { isEnabled: true } },
      rows: {
        journalEntries: [
          createSampleEntry({ body: NOTE, programDayRef: 'gratitude:1' }),
        ],
      },
    },
  );
  await expect(app.getButton('Unlock')).toBeVisible();
  await app.waitUntilIdle();
  await expect(page.getByText(NOTE)).toHaveCount(0);
  await expect(getNoteField(page)).toHaveCount(0);

  await app.getButton('Unlock').click();
  await expect(app.getText(NOTE)).toBeVisible();
});

test('a finished day can be reopened to add a note', async ({ app, page }) => {
  await openGratitude({ app, page }, createScenario(2, '2027-01-15'));
  await app.getText('Start counting').click();
  await expect(page.getByText('We think of the tap')).toBeVisible();
  await getNoteField(page).fill(NOTE);
  await app.getButton('Save note').click();

  await expect(page.getByRole('button', { name: NOTE })).toBeVisible();
  await expect(getNoteField(page)).toHaveValue('');
});

test('day 7 leads to the ending', async ({ app, page }) => {
  await openGratitude({ app, page }, createScenario(6));
  await app.getButton('Mark done').click();
  await expect(app.getText('Your seven days are complete')).toBeVisible();
});

test('a completed program restarts at day 1', async ({ app, page }) => {
  await openGratitude({ app, page }, createScenario(7));
  await app.getButton('Start over').click();
  await app.getButton('Go back to day 1').click();
  await expect(
    page.getByRole('heading', { name: 'Start counting' }),
  ).toBeVisible();
  await expect(app.getButton('Mark done')).toBeVisible();
});
