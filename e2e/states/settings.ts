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
];
