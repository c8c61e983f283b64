import type { Instant } from '../time/units';
import type { LinkPath } from './links';

/** The number of pending notifications that each platform keeps. */
export const PENDING_LIMITS = { ios: 64, android: 50 };

/** Android's notification channels. On both platforms, all but `silent` make a sound. */
export const ALERT_CHANNELS = [
  'prayer',
  'suhoor',
  'reminder',
  'silent',
] as const;

export type AlertChannel = (typeof ALERT_CHANNELS)[number];

/** `denied` includes "never requested": Android does not distinguish the two. */
export type AlertPermission = 'granted' | 'denied';

export interface Alert {
  id: string;
  /** The trigger time. */
  at: Instant;
  title: string;
  body: string;
  channel: AlertChannel;
  /** The screen that a tap opens. */
  path: LinkPath;
}

export interface ScheduledAlert extends Alert {
  /** Android silently drops an exact alert unless `allowsExactAlarms` is true. */
  isExact: boolean;
  /** The zone at scheduling. iOS stores a trigger as a wall-clock time in this zone. */
  deviceTimeZone: string;
}

export interface NotifierStatus {
  platform: keyof typeof PENDING_LIMITS;
  permission: AlertPermission;
  /** Always true on iOS. */
  allowsExactAlarms: boolean;
  /** Always false on iOS. */
  isBatteryOptimized: boolean;
  /** Always false on iOS. */
  hasBlockedChannel: boolean;
}

export interface Notifier {
  /** Shows the system's prompt if the system still allows one. */
  requestPermission(): Promise<AlertPermission>;
  /** Replaces a pending alert with the same `id`. Rejects unless `at` is in the future. */
  schedule(alert: ScheduledAlert): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** On Android this includes alerts whose alarm a force-stop has removed. */
  listPending(): Promise<ScheduledAlert[]>;
  getStatus(): Promise<NotifierStatus>;
  /** Creates or renames the channels. Android shows no alert without its channel. */
  createChannels(getName: (channel: AlertChannel) => string): Promise<void>;
  openChannelSettings(channel: AlertChannel): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  openBatterySettings(): Promise<void>;
  /** Also delivers, once, the tap that started the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: LinkPath) => void): () => void;
}
