import type { AdSlot } from './adSlot';
import type { Authenticator } from './authenticator';
import type { BillingService } from './billingService';
import type { Clock } from './clock';
import type { Compass } from './compass';
import type { ContentSource } from './contentSource';
import type { DataFiles } from './dataFiles';
import type { DeviceService } from './deviceService';
import type { FileService } from './fileService';
import type { GeoService } from './geoService';
import type { Haptics } from './haptics';
import type { LocationService } from './locationService';
import type { Notifier } from './notifier';
import type { ShareService } from './shareService';
import type { StorageService } from './storageService';
import type { WidgetService } from './widgetService';

/** Everything the app needs from a platform. An entry point supplies it. */
export interface Services {
  adSlot: AdSlot;
  authenticator: Authenticator;
  billing: BillingService;
  clock: Clock;
  compass: Compass;
  contentSource: ContentSource;
  dataFiles: DataFiles;
  device: DeviceService;
  files: FileService;
  geo: GeoService;
  haptics: Haptics;
  location: LocationService;
  notifier: Notifier;
  share: ShareService;
  storage: StorageService;
  widgets: WidgetService;
}
