import { shallowEqual } from 'react-redux';
import { selectAlertInputs } from '../alerts/selectors';
import { synchronizeAlerts } from '../alerts/synchronize';
import { registerDhikrListeners } from '../dhikr/listeners';
import { i18n } from '../i18n/i18n';
import { registerJournalListeners } from '../journal/listeners';
import { registerLibraryListeners } from '../library/listeners';
import { registerPremiumListeners } from '../premium/listeners';
import { selectLanguage } from '../settings/selectors';
import { appResumed } from '../state/deviceSlice';
import { launchSucceeded } from '../state/launchSlice';
import type { AppThunk, RootState, StartListening } from '../state/types';
import { selectWidgetInputs } from '../widgets/selectors';
import { synchronizeWidgets } from '../widgets/synchronize';

export function registerLanguageListener(startListening: StartListening): void {
  startListening({
    predicate: (_, state) => selectLanguage(state) !== i18n.language,
    effect: async (_, { getState }) => {
      await i18n.changeLanguage(selectLanguage(getState()));
    },
  });
}

/** Dispatches `synchronize` after the first screen, on resume and when its inputs change. */
function registerSynchronization(
  startListening: StartListening,
  selectInputs: (state: RootState) => object | null,
  synchronize: () => AppThunk<Promise<void>>,
): void {
  startListening({
    actionCreator: launchSucceeded,
    effect: (_, { dispatch, extra: { services, taskQueue } }) =>
      taskQueue.run('synchronizeAtLaunch', async () => {
        await services.device.waitForFirstScreen();
        await dispatch(synchronize());
      }),
  });
  startListening({
    predicate: (action, state, previousState) =>
      appResumed.match(action) ||
      !shallowEqual(selectInputs(state), selectInputs(previousState)),
    effect: (_, { dispatch }) => dispatch(synchronize()),
  });
}

/** These write and schedule, so they are registered only after loading succeeded. */
export function registerSubjectListeners(startListening: StartListening): void {
  registerJournalListeners(startListening);
  registerDhikrListeners(startListening);
  registerPremiumListeners(startListening);
  registerLibraryListeners(startListening);
  registerSynchronization(startListening, selectAlertInputs, synchronizeAlerts);
  registerSynchronization(
    startListening,
    selectWidgetInputs,
    synchronizeWidgets,
  );
}
