import type { DataFiles } from '../services/dataFiles';
import type { CityList, GeoService } from '../services/geoService';
import { buildCityIndex } from './cityIndex';
import { toCity } from './cityRecord';
import { findPointsWithin } from './distance';
import { findTimeZone, TIME_ZONE_RADIUS_KM } from './findTimeZone';
import { searchCityIndex } from './searchCityIndex';

async function parseCityList(fileText: string): Promise<CityList> {
  const index = await buildCityIndex(fileText);
  return {
    search: (query, language) => searchCityIndex(index, query, language),
    findNearby: (center, radiusKm) =>
      findPointsWithin(index.cities, center, radiusKm).map(
        ({ point, distanceKm }) => ({
          city: toCity(point, 'en'),
          distanceKm,
          population: 10 ** point.log10Population,
        }),
      ),
  };
}

/** Reads the city file on first use. */
export function createOfflineGeoService(dataFiles: DataFiles): GeoService {
  let cityListPromise: Promise<CityList> | undefined;

  function loadCityList(): Promise<CityList> {
    cityListPromise ??= dataFiles
      .readText('cities.tsv')
      .then(parseCityList)
      .catch(error => {
        // Lets the next call retry.
        cityListPromise = undefined;
        throw error;
      });
    return cityListPromise;
  }

  return {
    loadCityList,
    async searchCity(query, language) {
      return (await loadCityList()).search(query, language);
    },
    async timeZoneFor(lat, lng) {
      const cityList = await loadCityList();
      const [nearest] = cityList.findNearby({ lat, lng }, TIME_ZONE_RADIUS_KM);
      return findTimeZone({ lat, lng }, nearest?.city);
    },
  };
}
