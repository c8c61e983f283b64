async function openFromAbout({ app, page, t }, titleKey) {
  await app.getButton(t('settings.about.title')).click();
  if (titleKey) {
    await app.getButton(t(titleKey)).click();
  }
  await page
    .getByRole('heading', { name: t(titleKey ?? 'settings.about.title') })
    .waitFor();
}

export const settingsStates = [
  { name: 'settings', path: 'settings' },
  {
    name: 'settings-choice-sheet',
    path: 'settings',
    async prepare({ page, t }) {
      await page
        .getByRole('button', { name: t('settings.display.arabicTextSize') })
        .click();
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'about', path: 'settings', prepare: openFromAbout },
  {
    name: 'privacy',
    path: 'settings',
    prepare: context => openFromAbout(context, 'legal.privacy.title'),
  },
  {
    name: 'terms',
    path: 'settings',
    prepare: context => openFromAbout(context, 'legal.terms.title'),
  },
];
