/** `inactive` is iOS's state under the app switcher or a system dialog. */
type AppState = 'active' | 'inactive' | 'background';

export interface DeviceInfo {
  appState: AppState;
  appVersion: string;
  /** ISO 639-1 codes in the user's order of preference. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2 code of the device's region setting. */
  country: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** The system's text size; 1 is the default. */
  fontScale: number;
}

export interface DeviceService {
  getInfo(): DeviceInfo;
  /** Calls `listener` when `getInfo()` may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Called at launch. Resolves once the first screen has had time to paint. */
  waitForFirstScreen(): Promise<void>;
}
