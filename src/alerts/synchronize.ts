import { shallowEqual } from 'react-redux';
import type { Alert } from '../services/notifier';
import { selectLanguage } from '../settings/selectors';
import type { AppThunk } from '../state/types';
import { selectDocument } from '../storage/selectors';
import { clearTable, updateDocument } from '../storage/write';
import { DAY_MS, type Instant } from '../time/units';
import {
  selectHasSynchronized,
  statusReceived,
  synchronizationFailed,
  synchronizationFinished,
} from './alertsSlice';
import { planAlerts } from './plan';
import { reconcileAlerts } from './reconcile';
import { selectAlertInputs } from './selectors';
import { scheduledAlertsDocument } from './tables';

/** Stores the trigger times of `scheduledAlerts` and keeps those of the past day. */
function storeTriggerTimes(
  scheduledAlerts: Alert[],
  now: Instant,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const stored = selectDocument(getState(), scheduledAlertsDocument);
    const storedEntries = Object.entries(stored.triggerTimes);
    if (scheduledAlerts.length === 0 && storedEntries.length > 0) {
      // An update here would leave a row behind after "Delete all data".
      await dispatch(clearTable(scheduledAlertsDocument));
      return;
    }
    const triggerTimes = Object.fromEntries([
      ...storedEntries.filter(([, at]) => now - DAY_MS < at && at <= now),
      ...scheduledAlerts.map(({ id, at }) => [id, at] as const),
    ]);
    if (!shallowEqual(triggerTimes, stored.triggerTimes)) {
      await dispatch(updateDocument(scheduledAlertsDocument, { triggerTimes }));
    }
  };
}

function runSynchronization(isTestRequested: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock, notifier } }) => {
    const status = await notifier.getStatus();
    dispatch(statusReceived(status));
    const pendingAlerts = await notifier.listPending();

    const state = getState();
    const now = clock.now();
    const inputs = selectAlertInputs(state);
    const { triggerTimes } = selectDocument(state, scheduledAlertsDocument);
    const context = {
      now,
      status,
      pendingAlerts,
      triggerTimes,
      isTestRequested,
    };
    const result = await reconcileAlerts(notifier, {
      plan: inputs ? planAlerts(inputs, context) : [],
      pendingAlerts,
      now,
      language: selectLanguage(state),
      // A force-stop removes Android's alarms but leaves them in the pending list.
      forceSchedule:
        status.platform === 'android' && !selectHasSynchronized(state),
    });
    dispatch(synchronizationFinished(result));
    await dispatch(storeTriggerTimes(result.scheduledAlerts, now));
  };
}

/** Plans from the latest state and applies the plan. Runs are serialized and never reject. */
export function synchronizeAlerts({ isTestRequested = false } = {}): AppThunk<
  Promise<void>
> {
  return (dispatch, _, { taskQueue }) =>
    taskQueue.run('alerts', async () => {
      try {
        await dispatch(runSynchronization(isTestRequested));
      } catch (error) {
        // The next resume or background run retries.
        console.warn('Failed to synchronize alerts', error);
        dispatch(synchronizationFailed());
      }
    });
}
