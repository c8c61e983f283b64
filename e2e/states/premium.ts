import { EXHAUSTED_DRAW_STATE } from '../../dev/sampleData/draws';

const waitForPrices = ({ page }) => page.getByRole('radio').first().waitFor();

const scrollToAdBanner = ({ page }) =>
  page
    .getByTestId('ad-banner')
    .getByRole('button')
    .last()
    .evaluate(button => button.scrollIntoView());

export const premiumStates = [
  { name: 'premium-paywall', path: 'premium', prepare: waitForPrices },
  {
    name: 'premium-paywall-draw-limit',
    path: 'moods',
    scenario: { documents: { drawState: EXHAUSTED_DRAW_STATE } },
    async prepare({ page }) {
      await page
        .getByRole('button', { name: /^(Patience|Sabır|Geduld)$/ })
        .click();
      await waitForPrices({ page });
    },
  },
  {
    name: 'premium-paywall-email-error',
    path: 'premium',
    async prepare({ app, page, t }) {
      await page.getByRole('textbox').fill('ayse@');
      await app.getButton(t('premium.subscribe')).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'premium-paywall-offline',
    path: 'premium',
    scenario: {
      controls: { network: { condition: 'offline' } },
      documents: {
        entitlement: {
          status: 'active',
          checkedAt: '2027-01-01T00:00:00.000Z',
        },
      },
    },
    prepare: ({ app, t }) => app.getButton(t('common.retry')).waitFor(),
  },
  {
    name: 'premium-subscribed',
    path: 'premium',
    scenario: { controls: { billing: { status: 'active' } } },
  },
  {
    name: 'premium-settings-grace',
    path: 'settings',
    scenario: { controls: { billing: { status: 'grace' } } },
    prepare: ({ app, t }) =>
      app.getButton(t('premium.restore')).scrollIntoViewIfNeeded(),
  },
  { name: 'premium-ad-consent', path: 'calendar', prepare: scrollToAdBanner },
  {
    name: 'premium-release-banner',
    path: 'calendar',
    scenario: { controls: { adSlot: { banner: 'release' } } },
    prepare: scrollToAdBanner,
  },
];
