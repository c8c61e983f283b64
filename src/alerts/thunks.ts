import type { PrayerName } from '../prayer/types';
import type { AlertChannel } from '../services/notifier';
import { selectLanguage } from '../settings/selectors';
import type { AppThunk } from '../state/types';
import { updateDocument, type WriteThunk } from '../storage/write';
import {
  permissionRequestDenied,
  selectNotifierStatus,
  selectScheduledAlerts,
} from './alertsSlice';
import { TEST_ALERT_ID } from './plan';
import { createLocalizedChannels } from './reconcile';
import { synchronizeAlerts } from './synchronize';
import {
  alertSettingsDocument,
  type AlertSettings,
  type PrayerAlert,
} from './tables';
import { addMinutesToTime } from './timeOfDay';

export function updateAlertSettings(
  changes: Partial<AlertSettings>,
): WriteThunk {
  return updateDocument(alertSettingsDocument, changes);
}

export function updatePrayerAlert(
  prayer: PrayerName,
  changes: Partial<PrayerAlert>,
): WriteThunk {
  return updateDocument(alertSettingsDocument, ({ prayers }) => ({
    prayers: { ...prayers, [prayer]: { ...prayers[prayer], ...changes } },
  }));
}

export function shiftDailyMessageTime(minutes: number): WriteThunk {
  return updateDocument(alertSettingsDocument, ({ dailyMessageTime }) => ({
    dailyMessageTime: addMinutesToTime(dailyMessageTime, minutes),
  }));
}

/** Prompts if necessary. Resolves to true if permission is granted. */
export function requestAlertPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { notifier } }) => {
    if (selectNotifierStatus(getState())?.permission === 'granted') {
      return true;
    }
    const permission = await notifier.requestPermission().catch(() => 'denied');
    await dispatch(synchronizeAlerts());
    if (permission === 'denied') {
      dispatch(permissionRequestDenied());
    }
    return permission === 'granted';
  };
}

/** Requests first, because iOS lists the setting only after the first request. */
export function openPermissionSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    if (!(await dispatch(requestAlertPermission()))) {
      await services.device.openAppSettings();
    }
  };
}

export function openChannelSettings(
  channel: AlertChannel,
): AppThunk<Promise<void>> {
  return async (_, getState, { services: { notifier } }) => {
    await createLocalizedChannels(notifier, selectLanguage(getState()));
    await notifier.openChannelSettings(channel);
  };
}

/** Resolves to true if the test alert was scheduled. */
export function scheduleTestAlert(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(synchronizeAlerts({ isTestRequested: true }));
    return selectScheduledAlerts(getState()).some(
      ({ id }) => id === TEST_ALERT_ID,
    );
  };
}
