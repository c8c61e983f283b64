import { shallowEqual } from 'react-redux';
import { getTranslator } from '../i18n/i18n';
import type { Language } from '../i18n/language';
import type { Notifier, ScheduledAlert } from '../services/notifier';
import type { Instant } from '../time/units';
import type { SynchronizationResult } from './alertsSlice';

interface ReconcileOptions {
  plan: ScheduledAlert[];
  pendingAlerts: ScheduledAlert[];
  now: Instant;
  language: Language;
  /** If true, alerts that are already pending are scheduled again. */
  forceSchedule: boolean;
}

export function createLocalizedChannels(
  notifier: Notifier,
  language: Language,
): Promise<void> {
  const t = getTranslator(language);
  return notifier.createChannels(channel => t(`alerts.channels.${channel}`));
}

/** Makes the system's pending alerts match `plan`. A failed call does not stop the others. */
export async function reconcileAlerts(
  notifier: Notifier,
  { plan, pendingAlerts, now, language, forceSchedule }: ReconcileOptions,
): Promise<SynchronizationResult> {
  function isPending(alert: ScheduledAlert): boolean {
    return pendingAlerts.some(pendingAlert =>
      shallowEqual(pendingAlert, alert),
    );
  }

  const obsoleteIds = pendingAlerts
    .map(({ id }) => id)
    .filter(id => !plan.some(alert => alert.id === id));
  const alertsToSchedule = plan.filter(
    alert => alert.at > now && (forceSchedule || !isPending(alert)),
  );
  const errors: unknown[] = [];
  const failedIds = new Set<string>();

  // Cancelling first keeps the pending count within the platform's limit.
  if (obsoleteIds.length > 0) {
    await notifier.cancel(obsoleteIds).catch(error => errors.push(error));
  }
  if (alertsToSchedule.length > 0) {
    await createLocalizedChannels(notifier, language).catch(error =>
      errors.push(error),
    );
  }
  for (const alert of alertsToSchedule) {
    try {
      await notifier.schedule(alert);
    } catch (error) {
      errors.push(error);
      failedIds.add(alert.id);
    }
  }

  if (errors.length > 0) {
    console.warn(`${errors.length} notifier calls failed`, errors[0]);
  }
  return {
    scheduledAlerts: plan.filter(({ id }) => !failedIds.has(id)),
    hasFailed: errors.length > 0,
  };
}
