/** Types `query` and taps the first result whose label contains `resultLabel`. */
export async function selectSearchResult(page, query, resultLabel = query) {
  await page.getByRole('searchbox').fill(query);
  await page.getByText('GeoNames').waitFor();
  await page.getByRole('button', { name: resultLabel }).first().click();
}

/** Opens the City Picker from Today or Times. */
export async function openCityPicker(page, currentCityName = /stanbul/) {
  await page.getByRole('button', { name: currentCityName }).first().click();
  await page.getByRole('searchbox').waitFor();
}

export const ADJUSTED_MAGHRIB_SCENARIO = {
  documents: {
    prayerSettings: {
      adjustments: {
        fajr: 0,
        sunrise: 0,
        dhuhr: 0,
        asr: 0,
        maghrib: -7,
        isha: 0,
      },
    },
  },
};
