import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  ALERT_CHANNELS,
  type AlertPermission,
  type Notifier,
} from '../src/services/notifier';
import {
  toAndroidChannel,
  toAndroidNotification,
  toIosNotification,
  toScheduledAlert,
  toTrigger,
} from './notificationMapping';
import { subscribeToTaps } from './notificationTaps';

const IS_ANDROID = Platform.OS === 'android';

function toPermission(settings: NotificationSettings): AlertPermission {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : 'denied';
}

/** On iOS, notifee resolves its Android-only calls with neutral values. */
export const notifier: Notifier = {
  requestPermission: async () =>
    toPermission(await notifee.requestPermission()),
  async schedule(alert) {
    await notifee.createTriggerNotification(
      IS_ANDROID ? toAndroidNotification(alert) : toIosNotification(alert),
      toTrigger(alert),
    );
  },
  cancel: ids => notifee.cancelTriggerNotifications(ids),
  async listPending() {
    const triggers = await notifee.getTriggerNotifications();
    return triggers.map(({ notification }) => toScheduledAlert(notification));
  },
  async getStatus() {
    const [settings, isBatteryOptimized, blockedFlags] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.isBatteryOptimizationEnabled(),
      Promise.all(ALERT_CHANNELS.map(id => notifee.isChannelBlocked(id))),
    ]);
    return {
      platform: IS_ANDROID ? 'android' : 'ios',
      permission: toPermission(settings),
      allowsExactAlarms:
        settings.android.alarm !== AndroidNotificationSetting.DISABLED,
      isBatteryOptimized,
      hasBlockedChannel: blockedFlags.includes(true),
    };
  },
  async createChannels(getName) {
    await notifee.createChannels(
      ALERT_CHANNELS.map(channel =>
        toAndroidChannel(channel, getName(channel)),
      ),
    );
  },
  openChannelSettings: channel => notifee.openNotificationSettings(channel),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  subscribeToTaps,
};
