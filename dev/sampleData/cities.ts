import type { City } from '../../src/services/geoService';

function createCity(
  name: string,
  country: string,
  lat: number,
  lng: number,
  timeZone: string,
): City {
  return {
    id: `sample:${lat}:${lng}`,
    name,
    country,
    lat,
    lng,
    timeZone,
    source: 'search',
  };
}

export const SAMPLE_CITIES = {
  amsterdam: createCity('Amsterdam', 'NL', 52.37, 4.89, 'Europe/Amsterdam'),
  apia: createCity('Apia', 'WS', -13.83, -171.77, 'Pacific/Apia'),
  berlin: createCity('Berlin', 'DE', 52.52, 13.41, 'Europe/Berlin'),
  istanbul: createCity('Istanbul', 'TR', 41.01, 28.98, 'Europe/Istanbul'),
  makkah: createCity('Makkah', 'SA', 21.42, 39.83, 'Asia/Riyadh'),
  newYork: createCity('New York', 'US', 40.71, -74.01, 'America/New_York'),
  paris: createCity('Paris', 'FR', 48.86, 2.35, 'Europe/Paris'),
  reykjavik: createCity('Reykjavík', 'IS', 64.15, -21.94, 'Atlantic/Reykjavik'),
  tromso: createCity('Tromsø', 'NO', 69.65, 18.96, 'Europe/Oslo'),
};

/** Positions for the GPS stand-in. */
export const SAMPLE_POSITIONS = {
  istanbul: { lat: 41.01, lng: 28.98 },
  berlin: { lat: 52.5, lng: 13.42 },
  kas: { lat: 36.2, lng: 29.64 },
  newYork: { lat: 40.71, lng: -74.01 },
  lakeTuz: { lat: 38.75, lng: 33.33 },
  atlantic: { lat: 30, lng: -45 },
};
