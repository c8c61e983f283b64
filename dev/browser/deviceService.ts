import { version } from '../../package.json';
import type { DeviceService } from '../../src/services/deviceService';

const IDLE_TIMEOUT_MS = 2000;

export const browserDeviceService: DeviceService = {
  getInfo() {
    const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions();
    return {
      appState: document.hidden ? 'background' : 'active',
      appVersion: version,
      languageCodes: navigator.languages.map(tag => tag.split('-')[0]),
      country: new Intl.Locale(navigator.language).maximize().region ?? '',
      timeZone,
      uses24HourClock: !hour12,
      fontScale: 1,
    };
  },
  subscribe(listener) {
    document.addEventListener('visibilitychange', listener);
    return () => document.removeEventListener('visibilitychange', listener);
  },
  async waitForFirstScreen() {
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }),
    );
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openAppSettings() {
    console.info('openAppSettings: change permissions in the dev panel');
  },
};
