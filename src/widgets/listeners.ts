import { shallowEqual } from 'react-redux';
import { appResumed } from '../state/deviceSlice';
import { launchSucceeded } from '../state/launchSlice';
import type { StartListening } from '../state/types';
import { selectWidgetInputs } from './selectors';
import { synchronizeWidgets } from './synchronize';

export function registerWidgetListeners(startListening: StartListening): void {
  startListening({
    actionCreator: launchSucceeded,
    effect: (_, { dispatch, extra: { services, taskQueue } }) =>
      taskQueue.run('widgetsAtLaunch', async () => {
        await services.widgets.waitForFirstScreen();
        await dispatch(synchronizeWidgets());
      }),
  });
  startListening({
    predicate: (action, state, previousState) =>
      appResumed.match(action) ||
      !shallowEqual(
        selectWidgetInputs(state),
        selectWidgetInputs(previousState),
      ),
    effect: (_, { dispatch }) => dispatch(synchronizeWidgets()),
  });
}
