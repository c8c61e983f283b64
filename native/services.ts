import { createOfflineGeoService } from '../src/places/offlineGeoService';
import type { Services } from '../src/services/services';
import { adSlot } from './adSlot';
import { authenticator } from './authenticator';
import { billingService } from './billingService';
import { compass } from './compass';
import { contentSource } from './contentSource';
import { dataFiles } from './dataFiles';
import { deviceService } from './deviceService';
import { fileService } from './fileService';
import { haptics } from './haptics';
import { locationService } from './locationService';
import { notifier } from './notifier';
import { shareService } from './shareService';
import { storageService } from './storageService';
import { widgetService } from './widgetService';

export const nativeServices: Services = {
  adSlot,
  authenticator,
  billing: billingService,
  clock: { now: () => Date.now() },
  compass,
  contentSource,
  dataFiles,
  device: deviceService,
  files: fileService,
  geo: createOfflineGeoService(dataFiles),
  haptics,
  location: locationService,
  notifier,
  share: shareService,
  storage: storageService,
  widgets: widgetService,
};
