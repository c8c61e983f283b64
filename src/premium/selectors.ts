import { selectCurrentMinute } from '../state/deviceSlice';
import type { RootState } from '../state/types';
import { selectDocument } from '../storage/selectors';
import { getAccessStatus, isPremiumStatus, type AccessStatus } from './access';
import { FREE_LIMITS, PREMIUM_LIMITS, type Limits } from './limits';
import { entitlementDocument, type CachedEntitlement } from './tables';

export function selectEntitlement(state: RootState): CachedEntitlement {
  return selectDocument(state, entitlementDocument);
}

export function selectAccessStatus(state: RootState): AccessStatus {
  return getAccessStatus(selectEntitlement(state), selectCurrentMinute(state));
}

export function selectIsPremium(state: RootState): boolean {
  return isPremiumStatus(selectAccessStatus(state));
}

export function selectLimits(state: RootState): Limits {
  return selectIsPremium(state) ? PREMIUM_LIMITS : FREE_LIMITS;
}
