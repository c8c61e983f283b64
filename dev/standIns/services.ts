import { createOfflineGeoService } from '../../src/places/offlineGeoService';
import type { Services } from '../../src/services/services';
import type { ControlRegistry } from '../controls';
import { createAdSlotStandIn } from './adSlot';
import { createAuthenticatorStandIn } from './authenticator';
import { createBillingStandIn } from './billing';
import { createClockStandIn } from './clock';
import { createCompassStandIn } from './compass';
import { createContentSourceStandIn } from './contentSource';
import { createDeviceStandIn } from './device';
import { createGeoStandIn } from './geo';
import { createLocationStandIn } from './location';
import { createNetworkControl } from './network';
import { createNotifierStandIn } from './notifier';
import { createStorageStandIn } from './storage';
import { createWidgetsStandIn } from './widgets';

/** The services that come from the host: a browser, a phone or Node. */
export type HostServices = Pick<
  Services,
  'dataFiles' | 'device' | 'files' | 'haptics' | 'share' | 'storage'
>;

export function createStandInServices(
  controls: ControlRegistry,
  host: HostServices,
): Services {
  createNetworkControl(controls);
  const context = { controls, clock: createClockStandIn(controls) };
  return {
    clock: context.clock,
    device: createDeviceStandIn(context, host.device),
    adSlot: createAdSlotStandIn(context),
    authenticator: createAuthenticatorStandIn(context),
    billing: createBillingStandIn(context),
    compass: createCompassStandIn(context),
    contentSource: createContentSourceStandIn(context),
    dataFiles: host.dataFiles,
    files: host.files,
    geo: createGeoStandIn(context, createOfflineGeoService(host.dataFiles)),
    haptics: host.haptics,
    location: createLocationStandIn(context),
    notifier: createNotifierStandIn(context),
    share: host.share,
    storage: createStorageStandIn(context, host.storage),
    widgets: createWidgetsStandIn(context),
  };
}
