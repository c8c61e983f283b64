import type {
  Entitlement,
  EntitlementStatus,
} from '../services/billingService';
import { DAY_MS, HOUR_MS, type Instant } from '../time/units';
import type { CachedEntitlement } from './tables';

const TRUST_DURATION_MS = 7 * DAY_MS;
const CHECK_INTERVAL_MS = HOUR_MS;
const CLOCK_RECORD_INTERVAL_MS = HOUR_MS;

/** `unverified`: paid at the last check, which is too old to be trusted. */
export type AccessStatus = EntitlementStatus | 'unverified';

export function isPremiumStatus(status: AccessStatus): boolean {
  return status === 'active' || status === 'grace';
}

/** The time since the last conclusive answer. Setting the clock back does not reduce it. */
function getCacheAgeMs(cached: CachedEntitlement, now: Instant): number {
  if (cached.checkedAt === null) {
    return Infinity;
  }
  const lastReading = Date.parse(cached.clockReadAt ?? cached.checkedAt);
  const correctedNow = Math.max(now, lastReading) + cached.clockRollbackMs;
  return correctedNow - Date.parse(cached.checkedAt);
}

/**
 * The access rule. It ignores `periodEnd`, because a subscription also renews
 * while the device is offline.
 */
export function getAccessStatus(
  cached: CachedEntitlement,
  now: Instant,
): AccessStatus {
  const isTrusted = getCacheAgeMs(cached, now) <= TRUST_DURATION_MS;
  return isPremiumStatus(cached.status) && !isTrusted
    ? 'unverified'
    : cached.status;
}

/** Any status but `active` is always due: a payment may have completed outside the app. */
export function isCheckDue(cached: CachedEntitlement, now: Instant): boolean {
  return (
    cached.status !== 'active' ||
    getCacheAgeMs(cached, now) >= CHECK_INTERVAL_MS
  );
}

/** Stores also answer empty for paying users, so an empty answer alone ends nothing. */
function isExpiredByEmptyAnswer(
  cached: CachedEntitlement,
  now: Instant,
): boolean {
  if (!isPremiumStatus(cached.status)) {
    return false;
  }
  return cached.periodEnd === null
    ? getAccessStatus(cached, now) === 'unverified'
    : Date.parse(cached.periodEnd) < now;
}

/** Returns `cached` itself if `answer` is inconclusive. */
export function applyStoreAnswer(
  cached: CachedEntitlement,
  answer: Entitlement,
  now: Instant,
): CachedEntitlement {
  const check = {
    checkedAt: new Date(now).toISOString(),
    clockReadAt: null,
    clockRollbackMs: 0,
  };
  if (answer.status !== 'free') {
    const customerEmail = answer.customerEmail ?? cached.customerEmail;
    return { ...answer, customerEmail, ...check };
  }
  return isExpiredByEmptyAnswer(cached, now)
    ? { ...cached, status: 'expired', ...check }
    : cached;
}

/** Records `now` for `getCacheAgeMs`. Returns `cached` itself if no write is needed. */
export function applyClockReading(
  cached: CachedEntitlement,
  now: Instant,
): CachedEntitlement {
  if (cached.checkedAt === null || !isPremiumStatus(cached.status)) {
    return cached;
  }
  const elapsedMs = now - Date.parse(cached.clockReadAt ?? cached.checkedAt);
  if (elapsedMs >= 0 && elapsedMs < CLOCK_RECORD_INTERVAL_MS) {
    return cached;
  }
  return {
    ...cached,
    clockReadAt: new Date(now).toISOString(),
    clockRollbackMs: cached.clockRollbackMs + Math.max(0, -elapsedMs),
  };
}
