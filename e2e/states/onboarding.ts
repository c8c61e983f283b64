import { selectSearchResult } from '../support/cities';

const scenario = { city: null };

async function openCityStep({ app, page, t }) {
  await app.getButton(t('onboarding.continue')).click();
  await page.getByRole('searchbox').waitFor();
}

export const onboardingStates = [
  { name: 'onboarding-language', scenario },
  { name: 'onboarding-city', scenario, prepare: openCityStep },
  {
    name: 'onboarding-location-denied',
    scenario: { ...scenario, controls: { location: { permission: 'denied' } } },
    async prepare({ app, page, t }) {
      await openCityStep({ app, page, t });
      await app.getButton(t('places.locate.action')).click();
      await app.getText(t('places.locate.failures.denied')).waitFor();
    },
  },
  {
    name: 'onboarding-method',
    scenario,
    async prepare({ app, page, t }) {
      await openCityStep({ app, page, t });
      await selectSearchResult(page, 'Duisburg');
      await app.getButton(t('onboarding.finish')).waitFor();
    },
  },
];
