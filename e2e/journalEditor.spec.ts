import { EXHAUSTED_DRAW_STATE } from '../dev/sampleData/draws';
import { createSampleEntry } from '../dev/sampleData/journal';
import { expect, test } from './support/fixtures';
import {
  FIRST_ENTRY,
  getBodyField,
  ONE_ENTRY,
  waitUntilEditorClosed,
} from './support/journal';

async function addVerseToJournal({ app, page }) {
  await page.getByRole('button', { name: '13:28' }).click();
  await app.getButton('Add to journal').click();
}

test('"Add to journal" links the message and its mood', async ({
  app,
  page,
}) => {
  await app.open('moods');
  await app.getButton('Hope').click();
  await app.getButton('Add to journal').click();
  await getBodyField(page).fill('This helped');
  await app.getButton('Save').click();
  await expect(app.getText('Saved')).toBeVisible();
  await waitUntilEditorClosed(page);
  await app.restart('journal');
  await page.getByRole('button', { name: 'Hope This helped' }).click();
  await expect(app.getButton('Remove the linked text')).toBeVisible();
});

test('"Add to journal" on the linked text returns to the open editor', async ({
  app,
  page,
}) => {
  await app.open('moods', { documents: { drawState: EXHAUSTED_DRAW_STATE } });
  await addVerseToJournal({ app, page });
  await getBodyField(page).fill('Typed');
  await addVerseToJournal({ app, page });
  await app.getButton('Save').click();
  await expect(app.getButton('Another')).toBeVisible();
});

test.describe('with two editors on one draft', () => {
  test.beforeEach(async ({ app, page }) => {
    const draft = createSampleEntry({
      date: '2027-01-15',
      title: '',
      body: 'Short',
      textId: 'quran-13-28',
    });
    await app.open('journal', { rows: { journalDrafts: [draft] } });
    await app.getText('Short').click();
    await addVerseToJournal({ app, page });
  });

  test('the first shows the text saved in the second', async ({
    app,
    page,
  }) => {
    await getBodyField(page).fill('Short and long');
    await app.getButton('Save').click();
    await app.getButton('Add to journal').waitFor();
    await app.getButton('Back').click();
    await expect(getBodyField(page)).toHaveValue('Short and long');
  });

  test('the first is empty after a deletion in the second', async ({
    app,
    page,
  }) => {
    await app.getButton('Discard draft').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Discard draft' })
      .click();
    await app.getButton('Add to journal').waitFor();
    await app.getButton('Back').click();
    await expect(getBodyField(page)).toHaveValue('');
  });
});

test('C28: a draft survives Back and a killed app', async ({ app, page }) => {
  await app.open('journal');
  await app.getButton('New entry').click();
  await getBodyField(page).pressSequentially('Half a thought');
  await app.getButton('Back').click();
  await expect(app.getText('Kept as a draft')).toBeVisible();
  await expect(app.getText('Half a thought')).toBeVisible();
  await waitUntilEditorClosed(page);
  await app.restart('journal/new');
  await expect(getBodyField(page)).toHaveValue('Half a thought');
});

test('C28: a failed save says so, keeps the text and can be repeated', async ({
  app,
  page,
}) => {
  await app.open('journal/new');
  await getBodyField(page).fill('Kept');
  await app.setControl('storage', { failure: 'writes' });
  await app.getButton('Save').click();
  await expect(page.getByText('That could not be saved')).toBeVisible();
  await expect(getBodyField(page)).toHaveValue('Kept');
  await app.setControl('storage', { failure: 'none' });
  await app.getButton('Save').click();
  await expect(app.getText('Saved')).toBeVisible();
});

test('discarding unsaved changes keeps the saved entry', async ({
  app,
  page,
}) => {
  await app.open('journal', ONE_ENTRY);
  await app.getText(FIRST_ENTRY.body).click();
  await getBodyField(page).fill('Changed');
  await app.getButton('Back').click();
  await app.getText('Changed').click();
  await app.getButton('Discard changes').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Discard changes' })
    .click();
  await expect(app.getText(FIRST_ENTRY.body)).toBeVisible();
  await expect(app.getText('Changed')).toBeHidden();
});

test('a paste over 5,000 characters is kept whole and blocks Save', async ({
  app,
  page,
}) => {
  const pastedText = 'x'.repeat(5200);
  await app.open('journal/new');
  await getBodyField(page).fill(pastedText);
  await expect(page.getByRole('alert')).toContainText('5,200 of 5,000');
  await expect(getBodyField(page)).toHaveValue(pastedText);
  await expect(app.getButton('Save')).toBeDisabled();
});

test('a paste too large for a draft is refused with a message', async ({
  app,
  page,
}) => {
  await app.open('journal/new');
  await getBodyField(page).fill('Typed');
  await page.keyboard.insertText('word '.repeat(21_000));
  await expect(page.getByRole('alert')).toContainText('too long to paste');
  await expect(getBodyField(page)).toHaveValue('Typed');
});

test('the text and Save fit above the keyboard of a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 387 });
  await app.open('journal/new');
  await getBodyField(page).fill('A line\n'.repeat(60));
  await expect(getBodyField(page)).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
});

test('Delete asks first', async ({ app, page }) => {
  await app.open('journal', ONE_ENTRY);
  await app.getText(FIRST_ENTRY.body).click();
  await app.getButton('Delete entry').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete entry' })
    .click();
  await expect(app.getText('Your first entry starts here')).toBeVisible();
});
