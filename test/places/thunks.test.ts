import { SAMPLE_CITIES } from '../../dev/sampleData/cities';
import {
  selectCityName,
  selectHasDeviceChangedTimeZone,
  selectIsTimeZoneFallback,
  selectRecentCities,
} from '../../src/places/selectors';
import { searchCities, setCity } from '../../src/places/thunks';
import { settingsDocument } from '../../src/settings/settingsDocument';
import { updateDocument } from '../../src/storage/write';
import { nodeGeoService } from '../../tools/cities/nodeGeoService';
import { startTestApp } from '../support/testApp';

test('recent cities are the last five, newest first, without the current one', async () => {
  const app = await startTestApp();
  const { amsterdam, apia, berlin, makkah, paris, tromso } = SAMPLE_CITIES;
  for (const city of [amsterdam, apia, berlin, makkah, paris, tromso, berlin]) {
    await app.dispatch(setCity(city));
  }
  expect(app.select(selectRecentCities)).toEqual([
    tromso,
    paris,
    makkah,
    apia,
    amsterdam,
  ]);
});

test('the name of a stored city follows the interface language', async () => {
  const app = await startTestApp();
  const [vienna] = await nodeGeoService.searchCity('Vienna', 'en');
  await app.dispatch(setCity(vienna));
  await app.dispatch(updateDocument(settingsDocument, { language: 'tr' }));
  expect((await app.restart()).select(selectCityName)).toBe('Viyana');
});

test.each([
  ['rejects', () => Promise.reject(new Error('Lookup failed'))],
  ['hangs', () => new Promise(() => {})],
])('the bundled list answers when searchCity %s', async (_, searchCity) => {
  const app = await startTestApp(
    { language: 'de' },
    { geo: { ...nodeGeoService, searchCity } },
  );
  const [city] = await app.dispatch(searchCities('koln'));
  expect(city.name).toBe('Köln');
});

test('a device zone with the same offset counts as a change', async () => {
  const app = await startTestApp({ city: 'istanbul' });
  await app.setControl('device', { timeZone: 'Asia/Riyadh' });
  expect(app.select(selectHasDeviceChangedTimeZone)).toBe(true);
});

test('choosing a city in another zone is not a change of the device zone', async () => {
  const app = await startTestApp({ city: 'berlin' });
  await app.dispatch(setCity(SAMPLE_CITIES.istanbul));
  expect(app.select(selectHasDeviceChangedTimeZone)).toBe(false);
});

test('a zone that the system rejects is reported as a fallback', async () => {
  const app = await startTestApp();
  await app.dispatch(
    setCity({ ...SAMPLE_CITIES.apia, timeZone: 'Pacific/Unknown' }),
  );
  expect(app.select(selectIsTimeZoneFallback)).toBe(true);
});
