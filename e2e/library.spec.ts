import { BUILT_IN_BUNDLE } from '../dev/node/dataFiles';
import { expect, test } from './support/fixtures';

const premiumVerse = BUILT_IN_BUNDLE.texts.find(text => text.premium);

function createFavorite(textId) {
  return { textId, savedAt: '2027-01-10T08:00:00.000Z' };
}

async function searchLibrary({ app, page }, query) {
  await app.getButton('Search the library').click();
  await page.getByRole('searchbox').fill(query);
}

test('a favorite daily message is listed after a restart', async ({
  app,
  page,
}) => {
  await app.open('today');
  const citation = await page.getByTestId('citation').textContent();
  await app.getButton('Add to favorites').click();
  await app.getButton('Remove from favorites').waitFor();
  await app.restart('favorites');
  await expect(page.getByRole('button', { name: citation })).toBeVisible();
});

test('removing a favorite can be undone', async ({ app, page }) => {
  await app.open('favorites', {
    rows: { favorites: [createFavorite('quran-13-28')] },
  });
  await app.getButton('Remove from favorites').click();
  await expect(app.getText('Keep what speaks to you')).toBeVisible();
  await app.getButton('Undo').click();
  await expect(page.getByRole('button', { name: '13:28' })).toBeVisible();
});

test('a favorite opens although the bundle no longer has its text', async ({
  app,
  page,
}) => {
  const hadith = BUILT_IN_BUNDLE.texts.find(
    text => text.kind === 'hadith' && !text.premium,
  );
  const withdrawnText = { ...hadith, id: 'withdrawn-text' };
  await app.open('favorites', {
    rows: {
      favorites: [createFavorite(withdrawnText.id)],
      retainedTexts: [withdrawnText],
    },
  });
  await app.restart('favorites');
  await page.getByRole('button', { name: hadith.translations.en }).click();
  await expect(app.getText(hadith.arabic)).toBeVisible();
});

test('a hadith found by reference says that a model translated it', async ({
  app,
  page,
}) => {
  await app.open('favorites');
  await searchLibrary({ app, page }, 'bukhari 5641');
  await page.getByRole('button', { name: 'Sahih al-Bukhari 5641' }).click();
  await app.getButton('Add to journal').waitFor();
  await expect(app.getText('Translated by an AI model')).toBeVisible();
});

test('a Premium text is locked for a free user', async ({ app, page }) => {
  await app.open('moods');
  await searchLibrary({ app, page }, premiumVerse.source);
  await page.getByRole('button', { name: 'Unlock with Premium' }).click();
  await expect(app.getButton('See Premium')).toBeVisible();
  await expect(page.getByText(premiumVerse.translations.en)).toHaveCount(0);
});

test('a Premium text opens for a Premium user', async ({ app, page }) => {
  await app.open('moods', { controls: { billing: { status: 'active' } } });
  await searchLibrary({ app, page }, premiumVerse.source);
  await page.getByRole('button', { name: premiumVerse.source }).click();
  await expect(app.getText(premiumVerse.arabic)).toBeVisible();
});
