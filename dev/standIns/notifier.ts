import { compareTriggerTimes } from '../../src/alerts/candidates';
import type { LinkPath } from '../../src/services/links';
import {
  PENDING_LIMITS,
  type AlertPermission,
  type Notifier,
  type NotifierStatus,
  type ScheduledAlert,
} from '../../src/services/notifier';
import { getUtcOffsetMs } from '../../src/time/timeZone';
import { MINUTE_MS, type Instant } from '../../src/time/units';
import type { StandInContext } from './context';
import type { DeviceState } from './device';

export interface NotifierState extends Omit<NotifierStatus, 'permission'> {
  /** A request changes `undetermined` to `granted`. */
  permission: AlertPermission | 'undetermined';
  failsScheduling: boolean;
  hasChannels: boolean;
  pending: ScheduledAlert[];
  /** Pending alerts that Android will never deliver, as after a force-stop. */
  undeliverableIds: string[];
  delivered: (ScheduledAlert & { deliveredAt: Instant })[];
  /** Set it to simulate a tap. It is reset when the app receives the tap. */
  tappedPath: LinkPath | null;
  lastOpenedSettings: string | null;
}

const INEXACT_DELAY_MS = 10 * MINUTE_MS;

const INITIAL_STATE: NotifierState = {
  platform: 'ios',
  permission: 'granted',
  allowsExactAlarms: true,
  isBatteryOptimized: false,
  hasBlockedChannel: false,
  failsScheduling: false,
  hasChannels: false,
  pending: [],
  undeliverableIds: [],
  delivered: [],
  tappedPath: null,
  lastOpenedSettings: null,
};

function toStatus(state: NotifierState): NotifierStatus {
  const isAndroid = state.platform === 'android';
  return {
    platform: state.platform,
    permission: state.permission === 'granted' ? 'granted' : 'denied',
    allowsExactAlarms: !isAndroid || state.allowsExactAlarms,
    isBatteryOptimized: isAndroid && state.isBatteryOptimized,
    hasBlockedChannel: isAndroid && state.hasBlockedChannel,
  };
}

function isDeliverable(alert: ScheduledAlert, state: NotifierState): boolean {
  const isAlarmAllowed = !alert.isExact || state.allowsExactAlarms;
  return state.platform === 'ios' || (state.hasChannels && isAlarmAllowed);
}

/** Simulates notifee on either platform, with its limits and its silent failures. */
export function createNotifierStandIn({
  clock,
  controls,
}: StandInContext): Notifier {
  const control = controls.create('notifier', INITIAL_STATE);

  function getDeliveryTime(alert: ScheduledAlert): Instant {
    const { at, deviceTimeZone, isExact } = alert;
    if (control.get().platform === 'android') {
      return isExact ? at : at + INEXACT_DELAY_MS;
    }
    // The worst case on iOS: a trigger keeps its wall-clock time in a new zone.
    const device = controls.get<DeviceState>('device').get();
    const wallTime = at + getUtcOffsetMs(at, deviceTimeZone);
    return wallTime - getUtcOffsetMs(at, device.timeZone ?? deviceTimeZone);
  }

  function deliverDueAlerts(): void {
    const { delivered, pending, undeliverableIds } = control.get();
    const dueAlerts = pending
      .filter(({ id }) => !undeliverableIds.includes(id))
      .map(alert => ({ ...alert, deliveredAt: getDeliveryTime(alert) }))
      .filter(({ deliveredAt }) => deliveredAt <= clock.now());
    if (dueAlerts.length > 0) {
      removePending(dueAlerts.map(({ id }) => id));
      control.set({ delivered: [...delivered, ...dueAlerts] });
    }
  }

  function removePending(ids: string[]): void {
    control.set({
      pending: control.get().pending.filter(({ id }) => !ids.includes(id)),
    });
  }

  async function schedule(alert: ScheduledAlert): Promise<void> {
    const state = control.get();
    const limit = PENDING_LIMITS[state.platform];
    const otherAlerts = state.pending.filter(({ id }) => id !== alert.id);
    const otherIds = state.undeliverableIds.filter(id => id !== alert.id);
    if (state.failsScheduling) {
      throw new Error('The notifier control has failsScheduling set');
    }
    if (alert.at <= clock.now()) {
      throw new Error(`alert.at=${alert.at} is not in the future`);
    }
    if (otherAlerts.length >= limit) {
      throw new Error(`alert.id=${alert.id} exceeds the limit of ${limit}`);
    }
    control.set({
      pending: [...otherAlerts, alert].sort(compareTriggerTimes),
      undeliverableIds: isDeliverable(alert, state)
        ? otherIds
        : [...otherIds, alert.id],
    });
  }

  controls.get('clock').subscribe(deliverDueAlerts);

  return {
    async requestPermission() {
      if (control.get().permission === 'undetermined') {
        control.set({ permission: 'granted' });
      }
      return toStatus(control.get()).permission;
    },
    schedule,
    cancel: async ids => removePending(ids),
    async listPending() {
      deliverDueAlerts();
      return control.get().pending;
    },
    getStatus: async () => toStatus(control.get()),
    createChannels: async () => control.set({ hasChannels: true }),
    openChannelSettings: async channel =>
      control.set({ lastOpenedSettings: `channel/${channel}` }),
    openExactAlarmSettings: async () =>
      control.set({ lastOpenedSettings: 'exactAlarms' }),
    openBatterySettings: async () =>
      control.set({ lastOpenedSettings: 'battery' }),
    subscribeToTaps(listener) {
      function deliverTap(): void {
        const { tappedPath } = control.get();
        if (tappedPath) {
          control.set({ tappedPath: null });
          listener(tappedPath);
        }
      }
      // As on a phone, the tap that started the app arrives asynchronously.
      Promise.resolve().then(deliverTap);
      return control.subscribe(deliverTap);
    },
  };
}
