import { appResumed, selectCurrentMinute } from '../state/deviceSlice';
import { launchSucceeded } from '../state/launchSlice';
import type { StartListening } from '../state/types';
import { applyClockReading, isCheckDue } from './access';
import {
  refreshEntitlement,
  saveStoreAnswer,
  updateEntitlement,
} from './entitlement';
import { selectAccessStatus, selectEntitlement } from './selectors';

export function registerPremiumListeners(startListening: StartListening): void {
  startListening({
    actionCreator: launchSucceeded,
    effect: (_, { dispatch, extra: { services } }) => {
      services.billing.setEntitlementListener(answer =>
        dispatch(saveStoreAnswer(answer)),
      );
      dispatch(refreshEntitlement());
    },
  });

  startListening({
    actionCreator: appResumed,
    effect: (_, { dispatch, getState, extra: { services } }) => {
      if (isCheckDue(selectEntitlement(getState()), services.clock.now())) {
        dispatch(refreshEntitlement());
      }
    },
  });

  startListening({
    predicate: (_, state, previousState) =>
      selectAccessStatus(state) === 'unverified' &&
      selectCurrentMinute(state) !== selectCurrentMinute(previousState),
    // Retries each minute, so that a payer is unlocked as soon as the store answers again.
    effect: (_, { dispatch }) => dispatch(refreshEntitlement()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      launchSucceeded.match(action) ||
      selectCurrentMinute(state) !== selectCurrentMinute(previousState),
    effect: (_, { dispatch }) => dispatch(updateEntitlement(applyClockReading)),
  });
}
