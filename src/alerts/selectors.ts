import { selectBundle } from '../library/selectors';
import { selectCityDate, selectPrayerConfig } from '../prayer/selectors';
import type { Alert } from '../services/notifier';
import { selectFormatLocale, selectLanguage } from '../settings/selectors';
import {
  selectCurrentMinute,
  selectDeviceDate,
  selectDeviceTimeZone,
} from '../state/deviceSlice';
import type { RootState } from '../state/types';
import { selectDocument } from '../storage/selectors';
import type { Instant } from '../time/units';
import { selectIsPermissionDenied, selectScheduledAlerts } from './alertsSlice';
import { hasEnabledAlert, type AlertInputs } from './candidates';
import { RENEWAL_ALERT_ID, TEST_ALERT_ID } from './plan';
import { alertSettingsDocument, type AlertSettings } from './tables';

export function selectAlertSettings(state: RootState): AlertSettings {
  return selectDocument(state, alertSettingsDocument);
}

/** Without permission every alert shows as off. The stored choices return with it. */
export function selectEffectiveAlertSettings(state: RootState): AlertSettings {
  return selectIsPermissionDenied(state)
    ? alertSettingsDocument.defaultValue
    : selectAlertSettings(state);
}

export function selectHasEnabledAlert(state: RootState): boolean {
  return hasEnabledAlert(selectAlertSettings(state));
}

/** `null` without a city. Results can be compared shallowly. */
export function selectAlertInputs(state: RootState): AlertInputs | null {
  const config = selectPrayerConfig(state);
  return (
    config && {
      bundle: selectBundle(state),
      cityDate: selectCityDate(state),
      config,
      deviceDate: selectDeviceDate(state),
      deviceTimeZone: selectDeviceTimeZone(state),
      language: selectLanguage(state),
      locale: selectFormatLocale(state),
      settings: selectAlertSettings(state),
    }
  );
}

/** The next of the alerts that the user has enabled. */
export function selectNextAlert(state: RootState): Alert | undefined {
  const now = selectCurrentMinute(state);
  return selectScheduledAlerts(state).find(
    ({ id, at }) => at > now && id !== TEST_ALERT_ID && id !== RENEWAL_ALERT_ID,
  );
}

export function selectPlanEnd(state: RootState): Instant | undefined {
  return selectScheduledAlerts(state).find(({ id }) => id === RENEWAL_ALERT_ID)
    ?.at;
}
