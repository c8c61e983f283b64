import {
  createSampleEntries,
  createSampleEntry,
} from '../dev/sampleData/journal';
import { expect, test } from './support/fixtures';
import {
  AT_LIMIT,
  FIRST_ENTRY,
  getBodyField,
  ONE_ENTRY,
  waitUntilEditorClosed,
} from './support/journal';

test('acceptance check 5: an empty journal offers New, and an empty body cannot be saved', async ({
  app,
  page,
}) => {
  await app.open('journal');
  await expect(app.getText('Your first entry starts here')).toBeVisible();
  await app.getButton('New entry').click();
  await expect(app.getButton('Save')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Title' }).fill('Only a title');
  await getBodyField(page).fill(' \n ');
  await expect(app.getButton('Save')).toBeDisabled();
});

test('acceptance check 6: at 30 entries New opens the paywall, and an edit saves', async ({
  app,
  page,
}) => {
  await app.open('journal', AT_LIMIT);
  await app.getButton('New entry').click();
  await expect(page).toHaveURL(/premium/);
  await app.getButton('Close').click();
  await app.getText(FIRST_ENTRY.body).click();
  await getBodyField(page).fill('Changed');
  await app.getButton('Save').click();
  await expect(app.getText('Saved')).toBeVisible();
  await waitUntilEditorClosed(page);
  await app.restart('journal');
  await expect(app.getText('Changed')).toBeVisible();
  await expect(app.getText(FIRST_ENTRY.body)).toBeHidden();
});

test('the link to a new entry opens the paywall at the limit', async ({
  app,
  page,
}) => {
  await app.open('journal/new', AT_LIMIT);
  await expect(page).toHaveURL(/premium/);
});

test('a draft at the limit keeps its text behind the paywall', async ({
  app,
  page,
}) => {
  const journalDrafts = [
    createSampleEntry({ date: '2027-01-15', title: '', body: 'Typed' }),
  ];
  await app.open('journal/new', { rows: { ...AT_LIMIT.rows, journalDrafts } });
  await app.getButton('Save').click();
  await app.getButton('Close').click();
  await expect(getBodyField(page)).toHaveValue('Typed');
});

test('a new entry shows in the list with its type and mood', async ({
  app,
  page,
}) => {
  await app.open('journal');
  await app.getButton('New entry').click();
  await page.getByRole('radio', { name: 'Prayer' }).click();
  await getBodyField(page).fill('<b>Ease</b> for {{name}}');
  await page.getByRole('button', { name: 'Mood' }).click();
  await page.getByRole('radio', { name: 'Hope' }).click();
  await app.getButton('Save').click();
  await expect(app.getText('January 2027')).toBeVisible();
  await expect(
    page.getByRole('button', {
      name: 'Prayer · Hope <b>Ease</b> for {{name}}',
    }),
  ).toBeVisible();
});

test('New under a type without entries starts an entry of that type', async ({
  app,
  page,
}) => {
  await app.open('journal', ONE_ENTRY);
  await page.getByRole('radio', { name: 'Prayer' }).click();
  await app.getButton('New entry').click();
  await getBodyField(page).waitFor();
  await expect(page.getByRole('radio', { name: 'Prayer' })).toBeChecked();
});

test('C30: search ignores accents and combines with the type', async ({
  app,
  page,
}) => {
  await app.open('journal', { ...AT_LIMIT, language: 'de' });
  await page.getByRole('searchbox').pressSequentially('sukur dolu');
  await expect(app.getText('1 Eintrag')).toBeVisible();
  await page.getByRole('radio', { name: 'Gebet' }).click();
  await app.getButton('Alle Einträge zeigen').click();
  await expect(app.getText(FIRST_ENTRY.body)).toBeVisible();
});

test('scrolling reaches the oldest of 150 entries', async ({ app, page }) => {
  const oldest = createSampleEntry({ date: '2020-01-01', body: 'The oldest' });
  await app.open('journal', {
    rows: { journalEntries: [...createSampleEntries(149), oldest] },
  });
  await app.getText('January 2027').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(app.getText('The oldest')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 20_000 });
});

test('C29: an unreadable entry is reported beside the others', async ({
  app,
  page,
}) => {
  await app.open('journal', ONE_ENTRY);
  await page.evaluate(() =>
    window.ferahDev.runtime.services.storage
      .openDatabase('journalEntries')
      .setMany({ 'journalEntries/broken': '{"format":1,"da' }),
  );
  await app.restart('journal');
  await expect(page.getByText('1 entry could not be read')).toBeVisible();
  await expect(app.getText(FIRST_ENTRY.body)).toBeVisible();
});

test('results that grow and shrink quickly raise no error', async ({
  app,
  page,
}) => {
  await app.open('journal', AT_LIMIT);
  await page.getByRole('searchbox').fill('Umrah');
  await expect(app.getText('No entries found')).toBeVisible();
  await page.getByRole('searchbox').clear();
  for (let round = 0; round < 40; round += 1) {
    await page.keyboard.press('#');
    await page.keyboard.press('Backspace');
  }
  await expect(app.getText(FIRST_ENTRY.body)).toBeVisible();
});
