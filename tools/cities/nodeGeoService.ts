import { nodeDataFiles } from '../../dev/node/dataFiles';
import { createOfflineGeoService } from '../../src/places/offlineGeoService';

/** The release GeoService on Node's file system, for tools and tests. */
export const nodeGeoService = createOfflineGeoService(nodeDataFiles);
