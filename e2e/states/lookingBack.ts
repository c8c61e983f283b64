import { SAMPLE_HISTORY } from '../../dev/sampleData/lookingBack';

export const lookingBackStates = [
  {
    name: 'looking-back-empty',
    path: 'journal',
    async prepare({ app, t }) {
      await app.getButton(t('lookingBack.title')).click();
      await app.getText(t('lookingBack.emptyDay')).waitFor();
    },
  },
  {
    name: 'looking-back-month',
    path: 'journal',
    scenario: { rows: SAMPLE_HISTORY },
    async prepare({ app, page, t }) {
      await app.getButton(t('lookingBack.title')).click();
      await page
        .getByRole('radio', {
          name: t('lookingBack.programDayCount', { count: 1 }),
        })
        .click();
      await app.getText(t('lookingBack.entries')).waitFor();
    },
  },
  {
    name: 'looking-back-last-time',
    path: 'moods',
    scenario: { rows: SAMPLE_HISTORY },
    async prepare({ app, page, t }) {
      await page
        .getByRole('button', { name: /^(Anxiety|Kaygı|Sorge)$/ })
        .click();
      await app
        .getButton(t('lookingBack.lastTime.showEntry'))
        .scrollIntoViewIfNeeded();
    },
  },
];
