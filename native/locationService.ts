// SCAFFOLD
import type { LocationService } from '../src/services/locationService';

export const locationService = {} as LocationService;
