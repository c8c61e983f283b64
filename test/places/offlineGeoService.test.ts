import { createOfflineGeoService } from '../../src/places/offlineGeoService';
import { nodeGeoService } from '../../tools/cities/nodeGeoService';

const ROWS = [
  '#country\tDE\tGermany\tgermany',
  '#region\tEurope/Berlin',
  'Ulm\t48.4\t9.99\t5.1',
  'Hof\t50.3\t11.9\t4.7',
];

test('the file is read once, on first use', async () => {
  const readFile = jest.fn().mockResolvedValue(ROWS.join('\n'));
  const geo = createOfflineGeoService({ readText: readFile });
  expect(readFile).not.toHaveBeenCalled();
  await Promise.all([geo.searchCity('u', 'en'), geo.timeZoneFor(48, 10)]);
  expect(readFile).toHaveBeenCalledTimes(1);
});

test('a failed read is retried by the next search', async () => {
  const readFile = jest
    .fn()
    .mockRejectedValueOnce(new Error('EIO'))
    .mockResolvedValue(ROWS.join('\n'));
  const geo = createOfflineGeoService({ readText: readFile });
  await expect(geo.searchCity('ulm', 'en')).rejects.toThrow('EIO');
  expect(await geo.searchCity('ulm', 'en')).toMatchObject([{ name: 'Ulm' }]);
});

test('a file checked out with CRLF line ends gives the same cities', async () => {
  const geo = createOfflineGeoService({
    readText: async () => ROWS.join('\r\n'),
  });
  expect(await geo.searchCity('ulm', 'en')).toMatchObject([
    { name: 'Ulm', timeZone: 'Europe/Berlin' },
  ]);
});

test.each([
  ['Kaş', 36.2, 29.64, 'Europe/Istanbul'],
  ['Kastellorizo', 36.15, 29.59, 'Europe/Athens'],
  ['Ayvalık', 39.32, 26.69, 'Europe/Istanbul'],
  ['Mytilene', 39.11, 26.55, 'Europe/Athens'],
  ['Hopa', 41.39, 41.42, 'Europe/Istanbul'],
  ['Batumi', 41.64, 41.64, 'Asia/Tbilisi'],
  ['Edirne', 41.68, 26.56, 'Europe/Istanbul'],
  ['Kastanies', 41.65, 26.48, 'Europe/Athens'],
  ['the Sahara', 24, 3, 'Africa/Algiers'],
])('C14: %s (%d, %d) is in %s', async (_, lat, lng, expectedZone) => {
  expect(await nodeGeoService.timeZoneFor(lat, lng)).toBe(expectedZone);
});
