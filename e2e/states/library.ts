import { EXHAUSTED_DRAW_STATE } from '../../dev/sampleData/draws';

const AT_LIMIT = {
  city: 'berlin',
  documents: { drawState: EXHAUSTED_DRAW_STATE },
};

const WITH_FAVORITES = {
  rows: {
    favorites: ['quran-2-177', 'quran-94-5-6', 'bukhari-5641'].map(textId => ({
      textId,
      savedAt: '2027-01-10T08:00:00.000Z',
    })),
  },
};

async function openText({ page }, source) {
  await page.getByRole('button', { name: source }).click();
}

async function searchLibrary({ app, page, t }, query) {
  await app.getButton(t('library.search.open')).click();
  await page.getByRole('searchbox').fill(query);
}

export const libraryStates = [
  { name: 'library-moods', path: 'moods' },
  { name: 'library-moods-at-limit', path: 'moods', scenario: AT_LIMIT },
  {
    name: 'library-message',
    path: 'moods',
    scenario: AT_LIMIT,
    prepare: context => openText(context, '13:28'),
  },
  {
    name: 'library-message-longest',
    path: 'moods',
    async prepare(context) {
      await searchLibrary(context, '46:15');
      await openText(context, '46:15');
    },
  },
  {
    name: 'library-message-locked',
    path: 'favorites',
    scenario: WITH_FAVORITES,
    prepare: context => openText(context, '2:177'),
  },
  {
    name: 'library-helpline',
    path: 'moods',
    scenario: AT_LIMIT,
    async prepare({ page, t }) {
      await page
        .getByRole('button', { name: t('moods.support.title') })
        .click();
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'library-favorites-empty', path: 'favorites' },
  {
    name: 'library-favorites',
    path: 'favorites',
    scenario: WITH_FAVORITES,
    prepare: ({ page }) =>
      page.getByRole('button', { name: '5641' }).first().waitFor(),
  },
  {
    name: 'library-search-empty',
    path: 'moods',
    prepare: context => searchLibrary(context, ''),
  },
  {
    name: 'library-search',
    path: 'moods',
    async prepare(context) {
      await searchLibrary(context, 'Baqara');
      await context.page.getByRole('status').waitFor();
    },
  },
  {
    name: 'library-sources',
    path: 'settings',
    async prepare({ page, t }) {
      await page
        .getByRole('button', { name: t('settings.about.title') })
        .click();
      await page
        .getByRole('button', { name: t('settings.about.sources') })
        .click();
    },
  },
];
