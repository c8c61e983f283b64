import { getTranslator } from '../i18n/i18n';
import type { Language } from '../i18n/language';
import {
  PENDING_LIMITS,
  type Alert,
  type NotifierStatus,
  type ScheduledAlert,
} from '../services/notifier';
import { addDays } from '../time/isoDate';
import { getZonedInstant } from '../time/timeZone';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type Instant } from '../time/units';
import {
  compareTriggerTimes,
  hasEnabledAlert,
  listCandidates,
  PLAN_DAY_COUNT,
  type AlertInputs,
} from './candidates';
import type { TriggerTimes } from './tables';

/** The last alert of a plan, which asks the user to open the app. */
export const RENEWAL_ALERT_ID = 'renewal';
export const TEST_ALERT_ID = 'test';
export const TEST_ALERT_DELAY_SECONDS = 10;

/** Android delays an inexact alarm by up to an hour, and longer in Doze. */
const DELIVERY_TIMEOUT_MS = 3 * HOUR_MS;
const NOON_MINUTE_OF_DAY = 12 * 60;

interface PlanContext {
  now: Instant;
  status: NotifierStatus;
  pendingAlerts: ScheduledAlert[];
  triggerTimes: TriggerTimes;
  isTestRequested: boolean;
}

function createTestAlert(now: Instant, language: Language): Alert {
  const t = getTranslator(language);
  return {
    id: TEST_ALERT_ID,
    at: now + TEST_ALERT_DELAY_SECONDS * SECOND_MS,
    title: t('alerts.notification.testTitle'),
    body: t('alerts.notification.testBody'),
    channel: 'prayer',
    path: 'times',
  };
}

function createRenewalAlert(planEnd: Instant, language: Language): Alert {
  const t = getTranslator(language);
  return {
    id: RENEWAL_ALERT_ID,
    at: planEnd + MINUTE_MS,
    title: t('alerts.notification.renewalTitle'),
    body: t('alerts.notification.renewalBody'),
    channel: 'silent',
    path: 'today',
  };
}

/** Returns the pending alert with `id`, unless it is overdue and no longer expected. */
function findDeliverableAlert(
  id: string,
  { deviceTimeZone }: AlertInputs,
  { now, pendingAlerts }: PlanContext,
): Alert | undefined {
  const alert = pendingAlerts.find(pendingAlert => pendingAlert.id === id);
  if (!alert || alert.at > now) {
    return alert;
  }
  const hasTimedOut = now - alert.at > DELIVERY_TIMEOUT_MS;
  const hasZoneChanged = alert.deviceTimeZone !== deviceTimeZone;
  return hasTimedOut || hasZoneChanged ? undefined : alert;
}

/**
 * Once either the new or the previous trigger time has passed, only what is still
 * pending counts. A changed lead time therefore neither repeats nor drops an alert.
 */
function resolveCandidate(
  candidate: Alert,
  inputs: AlertInputs,
  context: PlanContext,
): Alert | undefined {
  const previousAt = context.triggerTimes[candidate.id] ?? candidate.at;
  return Math.min(candidate.at, previousAt) > context.now
    ? candidate
    : findDeliverableAlert(candidate.id, inputs, context);
}

/**
 * Returns the trigger time of the first candidate beyond `capacity`. Counting
 * from midnight instead of from now keeps the end of the plan fixed all day.
 */
function findCutoff(
  candidates: Alert[],
  capacity: number,
  { cityDate, config }: AlertInputs,
): Instant {
  const midnight = getZonedInstant(cityDate, 0, config.city.timeZone);
  const candidatesFromMidnight = candidates.filter(({ at }) => at >= midnight);
  return candidatesFromMidnight[capacity]?.at ?? Infinity;
}

function getNoonOfLastDay({ cityDate, config }: AlertInputs): Instant {
  const lastDate = addDays(cityDate, PLAN_DAY_COUNT);
  return getZonedInstant(lastDate, NOON_MINUTE_OF_DAY, config.city.timeZone);
}

/** Returns the alerts that must be pending, sorted by trigger time. */
export function planAlerts(
  inputs: AlertInputs,
  context: PlanContext,
): ScheduledAlert[] {
  const { deviceTimeZone, language, settings } = inputs;
  const { isTestRequested, now, status } = context;
  if (status.permission === 'denied') {
    return [];
  }

  const candidates = listCandidates(inputs);
  const testAlert = isTestRequested
    ? createTestAlert(now, language)
    : findDeliverableAlert(TEST_ALERT_ID, inputs, context);
  const undeliveredAlerts = candidates
    .map(candidate => resolveCandidate(candidate, inputs, context))
    .concat(testAlert)
    .filter(alert => alert !== undefined)
    .sort(compareTriggerTimes);

  // One slot is reserved for the renewal alert.
  const capacity = PENDING_LIMITS[status.platform] - 1;
  const cutoff = findCutoff(candidates, capacity, inputs);
  const plan = undeliveredAlerts
    .filter(({ at }) => at < cutoff)
    .slice(0, capacity);

  if (hasEnabledAlert(settings)) {
    const lastTriggerTime = Math.max(...plan.map(({ at }) => at));
    const isTruncated = plan.length < undeliveredAlerts.length;
    const planEnd = isTruncated
      ? lastTriggerTime
      : Math.max(lastTriggerTime, getNoonOfLastDay(inputs));
    plan.push(createRenewalAlert(planEnd, language));
  }
  const isExact = status.allowsExactAlarms;
  return plan.map(alert => ({ ...alert, isExact, deviceTimeZone }));
}
