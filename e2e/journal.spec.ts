import { EXHAUSTED_DRAW_STATE } from '../dev/sampleData/draws';
import {
  createSampleEntries,
  createSampleEntry,
} from '../dev/sampleData/journal';
import { expect, test } from './support/fixtures';

const FIRST_ENTRY = createSampleEntry({
  id: 'first',
  date: '2027-01-15',
  body: 'Şükür dolu bir sabah',
});
const ONE_ENTRY = { rows: { journalEntries: [FIRST_ENTRY] } };
const AT_LIMIT = {
  rows: { journalEntries: [FIRST_ENTRY, ...createSampleEntries(29)] },
};
const LOCKED = {
  ...ONE_ENTRY,
  documents: { journalLock: { isEnabled: true } },
};

function getBodyField(page) {
  return page.getByRole('textbox', { name: 'Your entry' });
}

async function addVerseToJournal({ app, page }) {
  await page.getByRole('button', { name: '13:28' }).click();
  await app.getButton('Add to journal').click();
}

/** Closing the editor goes back in the browser's history, which would abort a restart. */
function waitUntilEditorClosed(page) {
  return expect(page).not.toHaveURL(/journal\/new/);
}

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

test('a lock set in Settings hides the entries until a prompt succeeds', async ({
  app,
  page,
}) => {
  await app.open('settings', ONE_ENTRY);
  const lockSwitch = page.getByRole('switch', { name: 'Journal lock' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await app.setControl('authenticator', { result: 'denied' });
  await app.restart('journal');
  await app.getButton('Unlock').click();
  await expect(page.getByText(FIRST_ENTRY.body)).toHaveCount(0);
  await app.setControl('authenticator', { result: 'authenticated' });
  await app.getButton('Unlock').click();
  await expect(app.getText(FIRST_ENTRY.body)).toBeVisible();
});

test('the lock closes over the editor and keeps the typed text', async ({
  app,
  page,
}) => {
  await app.open('journal/new', LOCKED);
  await app.getButton('Unlock').click();
  await getBodyField(page).fill('Private');
  await app.setControl('device', { appState: 'background' });
  await expect(getBodyField(page)).toHaveCount(0);
  await app.setControl('device', { appState: 'active' });
  await app.getButton('Unlock').click();
  await expect(getBodyField(page)).toHaveValue('Private');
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
