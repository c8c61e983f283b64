import type { Prices } from '../services/billingService';
import { selectCurrentMinute } from '../state/deviceSlice';
import type { RootState } from '../state/types';
import { selectDocument } from '../storage/selectors';
import { getAccessStatus, isPremiumStatus, type AccessStatus } from './access';
import { FREE_LIMITS, PREMIUM_LIMITS, type Limits } from './limits';
import {
  adSettingsDocument,
  entitlementDocument,
  pricesDocument,
  type AdSettings,
  type CachedEntitlement,
} from './tables';

export function selectEntitlement(state: RootState): CachedEntitlement {
  return (
    state.premium.unsavedEntitlement ??
    selectDocument(state, entitlementDocument)
  );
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

/** False for anyone who may turn out to be a subscriber, so that no ad flashes for one. */
export function selectIsAdVisible(state: RootState): boolean {
  return (
    selectLimits(state).showsAds &&
    state.premium.hasCheckSettled &&
    selectAccessStatus(state) !== 'unverified'
  );
}

export function selectAdSettings(state: RootState): AdSettings {
  return selectDocument(state, adSettingsDocument);
}

export function selectLastKnownPrices(state: RootState): Prices | null {
  return selectDocument(state, pricesDocument).lastKnown;
}
