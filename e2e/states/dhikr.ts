import { createDhikrScenario } from '../support/dhikr';

export const dhikrStates = [
  {
    name: 'dhikr-after-prayer',
    path: 'dhikr',
    scenario: createDhikrScenario('afterPrayer', 19),
  },
  {
    name: 'dhikr-finished',
    path: 'dhikr',
    scenario: createDhikrScenario('afterPrayer', 99),
    async prepare({ app, t }) {
      await app
        .getButton(t('dhikr.spokenCountWithTarget', { number: 0, target: 1 }))
        .click();
      await app.getButton(t('dhikr.finished')).waitFor();
    },
  },
  {
    name: 'dhikr-free',
    path: 'dhikr',
    scenario: createDhikrScenario('free', 1250),
  },
  {
    name: 'dhikr-phrase',
    path: 'moods',
    async prepare({ app, page, t }) {
      await app.getButton(/^(Hope|Umut|Ümit|Hoffnung)/).click();
      await app.getButton(t('moods.message.dhikr')).click();
      await page.getByText(t('dhikr.tapHint')).waitFor();
    },
  },
];
