import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CachedEntitlement } from './tables';

interface PremiumState {
  /** A store check has answered, failed or timed out since launch. */
  hasCheckSettled: boolean;
  /** Set while storage rejects the entitlement, so that a full disk locks out no payer. */
  unsavedEntitlement: CachedEntitlement | null;
}

declare module '../state/types' {
  interface RootState {
    premium: PremiumState;
  }
}

const initialState: PremiumState = {
  hasCheckSettled: false,
  unsavedEntitlement: null,
};

export const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    checkSettled(state) {
      state.hasCheckSettled = true;
    },
    entitlementSaved(state) {
      state.unsavedEntitlement = null;
    },
    entitlementSaveFailed(state, action: PayloadAction<CachedEntitlement>) {
      state.unsavedEntitlement = action.payload;
    },
  },
});

export const { checkSettled, entitlementSaved, entitlementSaveFailed } =
  premiumSlice.actions;
