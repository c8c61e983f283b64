import { SAMPLE_CITIES } from '../../dev/sampleData/cities';
import {
  ADJUSTED_MAGHRIB_SCENARIO,
  openCityPicker,
  selectSearchResult,
} from '../support/cities';

export const placesStates = [
  {
    name: 'places-picker',
    path: 'times',
    async prepare({ page }) {
      await openCityPicker(page);
      await selectSearchResult(page, 'Duisburg');
      await page.getByRole('searchbox').waitFor({ state: 'detached' });
      await openCityPicker(page, /Duisburg/);
    },
  },
  {
    name: 'places-results',
    path: 'times',
    async prepare({ app, page, t }) {
      await openCityPicker(page);
      await page.getByRole('searchbox').fill('me');
      await app.getText(t('places.search.credit')).waitFor();
    },
  },
  {
    name: 'places-no-results',
    path: 'times',
    async prepare({ app, page, t }) {
      await openCityPicker(page);
      await page.getByRole('searchbox').fill('qqq');
      await app.getText(t('places.search.empty')).waitFor();
    },
  },
  {
    name: 'places-method-offer',
    path: 'times',
    scenario: { documents: { prayerSettings: { method: 'mwl' } } },
    async prepare({ page }) {
      await openCityPicker(page);
      await selectSearchResult(page, 'Toronto');
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'places-adjustments',
    path: 'times',
    scenario: ADJUSTED_MAGHRIB_SCENARIO,
    async prepare({ page }) {
      await openCityPicker(page);
      await selectSearchResult(page, 'Bursa');
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'places-adjustments-times',
    path: 'times',
    scenario: ADJUSTED_MAGHRIB_SCENARIO,
  },
  {
    name: 'places-adjustments-month',
    path: 'times/month',
    scenario: ADJUSTED_MAGHRIB_SCENARIO,
  },
  {
    name: 'places-time-zone-changed',
    scenario: { controls: { device: { timeZone: 'Europe/Berlin' } } },
  },
  {
    name: 'places-time-zone-fallback',
    scenario: {
      documents: {
        places: {
          city: { ...SAMPLE_CITIES.istanbul, isTimeZoneFallback: true },
        },
      },
    },
  },
];
