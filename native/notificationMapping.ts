import {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import type { AlertChannel, ScheduledAlert } from '../src/services/notifier';

function getImportance(channel: AlertChannel): AndroidImportance {
  return channel === 'silent'
    ? AndroidImportance.DEFAULT
    : AndroidImportance.HIGH;
}

/** notifee is silent by default, and rejects a `sound` key whose value is undefined. */
function getSoundOptions(channel: AlertChannel): { sound?: string } {
  return channel === 'silent' ? {} : { sound: 'default' };
}

/** notifee parses text as HTML on Android. */
function toHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/\n/g, '<br>');
}

/** Android fixes a channel's sound at creation: a new default needs a new `id`. */
export function toAndroidChannel(
  channel: AlertChannel,
  name: string,
): AndroidChannel {
  return {
    id: channel,
    name,
    importance: getImportance(channel),
    vibration: channel !== 'silent',
    ...getSoundOptions(channel),
  };
}

export function toAndroidNotification(alert: ScheduledAlert): Notification {
  const { at, channel, id } = alert;
  const body = toHtml(alert.body);
  return {
    id,
    title: toHtml(alert.title),
    body,
    data: { alert: JSON.stringify(alert) },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default', launchActivity: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
      visibility: AndroidVisibility.PUBLIC,
      timestamp: at,
      showTimestamp: true,
      // Android 7 has no channels and reads these two instead.
      importance: getImportance(channel),
      defaults: [
        channel === 'silent' ? AndroidDefaults.LIGHTS : AndroidDefaults.ALL,
      ],
    },
  };
}

export function toIosNotification(alert: ScheduledAlert): Notification {
  const { body, channel, id, title } = alert;
  const isTimeSensitive = channel === 'prayer' || channel === 'suhoor';
  return {
    id,
    title,
    body,
    data: { alert: JSON.stringify(alert) },
    ios: {
      ...getSoundOptions(channel),
      // Otherwise iOS may hold the alert for its Scheduled Summary.
      interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
    },
  };
}

export function toScheduledAlert({ data }: Notification): ScheduledAlert {
  return JSON.parse(String(data?.alert)) as ScheduledAlert;
}

/** Without `alarmManager`, notifee uses WorkManager, which can run hours late. */
export function toTrigger({ at, isExact }: ScheduledAlert): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: at,
    alarmManager: {
      type: isExact
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}
