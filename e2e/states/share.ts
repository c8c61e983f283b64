async function openComposer({ app, page, t }) {
  await app.getButton(t('library.actions.share')).click();
  await page.getByTestId('quote-block').waitFor();
}

export const shareStates = [
  { name: 'share-composer', path: 'today', prepare: openComposer },
  {
    name: 'share-locked-background',
    path: 'today',
    scenario: { controls: { share: { instagram: false, whatsapp: false } } },
    async prepare(context) {
      const { page, t } = context;
      await openComposer(context);
      await page
        .getByRole('radio', { name: t('share.backgrounds.night') })
        .click();
    },
  },
];
