// SCAFFOLD
import type { GeoService } from '../src/services/geoService';

export const geoService = {} as GeoService;
