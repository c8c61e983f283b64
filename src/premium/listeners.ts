import type { Entitlement } from '../services/billingService';
import { launchSucceeded } from '../state/launchSlice';
import type { StartListening } from '../state/types';
import { saveRows } from '../storage/write';
import { applyStoreAnswer } from './access';
import { selectEntitlement } from './selectors';
import { entitlementDocument } from './tables';

export function registerPremiumListeners(startListening: StartListening): void {
  startListening({
    actionCreator: launchSucceeded,
    effect: async (_, { dispatch, getState, extra: { services } }) => {
      function saveAnswer(answer: Entitlement): void {
        const cached = selectEntitlement(getState());
        const updated = applyStoreAnswer(cached, answer, services.clock.now());
        if (updated !== cached) {
          dispatch(saveRows(entitlementDocument, [updated]));
        }
      }
      services.billing.subscribe(saveAnswer);
      try {
        saveAnswer(await services.billing.getEntitlement());
      } catch {
        // The cached entitlement stays.
      }
    },
  });
}
