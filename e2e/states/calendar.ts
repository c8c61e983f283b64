export const calendarStates = [
  { name: 'calendar', path: 'calendar' },
  {
    name: 'calendar-holy-night',
    path: 'calendar',
    scenario: { now: '2027-03-02T10:00:00+03:00' },
    async prepare({ app, page, t }) {
      await page.getByRole('radio').nth(4).click();
      await app.getText(t('calendar.eveOnOtherDate')).waitFor();
    },
  },
  {
    name: 'calendar-adjustment',
    path: 'settings',
    async prepare({ page, t }) {
      const name = `${t('calendar.settings.adjustment')} ${t('calendar.adjustments.0')}`;
      await page.getByRole('button', { name }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
];
