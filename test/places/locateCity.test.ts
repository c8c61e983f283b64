import { locateCity } from '../../src/places/locateCity';
import { nodeGeoService } from '../../tools/cities/nodeGeoService';
import { startTestApp } from '../support/testApp';

const rejectLookup = () => Promise.reject(new Error('Lookup failed'));

async function runLocateCity(location, geoOverrides = {}) {
  const app = await startTestApp(
    { city: 'berlin', controls: { location } },
    { geo: { ...nodeGeoService, ...geoOverrides } },
  );
  const result = app.dispatch(locateCity());
  await jest.advanceTimersByTimeAsync(15_000);
  return result;
}

beforeAll(async () => {
  await nodeGeoService.loadCityList();
  jest.useFakeTimers();
});

test('C14: a fix at Kaş gives that town in Europe/Istanbul', async () => {
  expect((await runLocateCity({ position: 'kas' })).city).toMatchObject({
    name: 'Kaş',
    country: 'TR',
    timeZone: 'Europe/Istanbul',
    isTimeZoneFallback: false,
    source: 'gps',
  });
});

test.each([
  ['berlin', 'Berlin'],
  ['istanbul', 'Istanbul'],
  ['newYork', 'New York'],
])(
  'a fix in a quarter of %s gives the city',
  async (position, expectedName) => {
    expect((await runLocateCity({ position })).city.name).toBe(expectedName);
  },
);

test('a fix far from every town keeps its coordinates', async () => {
  expect((await runLocateCity({ position: 'lakeTuz' })).city).toMatchObject({
    name: expect.stringMatching(/^Near /),
    country: 'TR',
    lat: 38.75,
    lng: 33.33,
  });
});

test('a fix at sea is named by its coordinates', async () => {
  expect((await runLocateCity({ position: 'atlantic' })).city).toMatchObject({
    name: '30.00°, -45.00°',
    timeZone: 'Etc/GMT+3',
  });
});

test('a fix with an accuracy of 20 km gives its town', async () => {
  const { city } = await runLocateCity({ position: 'kas', accuracyKm: 20 });
  expect(city.name).toBe('Kaş');
});

test.each([
  [{ permission: 'denied' }, 'denied'],
  [{ permission: 'disabled' }, 'disabled'],
  [{ signal: 'unavailable' }, 'unavailable'],
  [{ signal: 'hanging' }, 'unavailable'],
  [{ accuracyKm: 200 }, 'imprecise'],
])('C14: %j fails as %s', async (location, failure) => {
  expect(await runLocateCity(location)).toEqual({ failure });
});

test.each([
  ['rejects', rejectLookup],
  ['hangs', () => new Promise(() => {})],
])(
  'a zone lookup that %s falls back to the device zone',
  async (_, timeZoneFor) => {
    const { city } = await runLocateCity({ position: 'kas' }, { timeZoneFor });
    expect(city).toMatchObject({
      timeZone: 'Europe/Berlin',
      isTimeZoneFallback: true,
    });
  },
);

test('without the city list a fix keeps its coordinates', async () => {
  const { city } = await runLocateCity(
    { position: 'kas' },
    { loadCityList: rejectLookup },
  );
  expect(city).toMatchObject({ lat: 36.2, lng: 29.64 });
});
