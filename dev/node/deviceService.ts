import type { DeviceService } from '../../src/services/deviceService';

export const nodeDeviceService: DeviceService = {
  getInfo: () => ({
    appState: 'active',
    appVersion: '1.0.0',
    country: 'TR',
    fontScale: 1,
    languageCodes: ['en'],
    timeZone: 'Europe/Istanbul',
    uses24HourClock: true,
  }),
  subscribe: () => () => {},
  waitForFirstScreen: async () => {},
  openUrl: async () => {},
  openAppSettings: async () => {},
};
