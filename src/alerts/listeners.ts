import { shallowEqual } from 'react-redux';
import { appResumed } from '../state/deviceSlice';
import { launchSucceeded } from '../state/launchSlice';
import type { StartListening } from '../state/types';
import { selectAlertInputs } from './selectors';
import { synchronizeAlerts } from './synchronize';

export function registerAlertListeners(startListening: StartListening): void {
  startListening({
    actionCreator: launchSucceeded,
    effect: (_, { dispatch, extra: { services, taskQueue } }) =>
      taskQueue.run('alertsAtLaunch', async () => {
        await services.widgets.waitForFirstScreen();
        await dispatch(synchronizeAlerts());
      }),
  });
  startListening({
    predicate: (action, state, previousState) =>
      appResumed.match(action) ||
      !shallowEqual(selectAlertInputs(state), selectAlertInputs(previousState)),
    effect: (_, { dispatch }) => dispatch(synchronizeAlerts()),
  });
}
