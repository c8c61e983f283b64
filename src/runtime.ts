import { synchronizeAlerts } from './alerts/synchronize';
import type { Services } from './services/services';
import { refreshDeviceState } from './state/deviceSlice';
import {
  launchFailed,
  launchSucceeded,
  selectLaunchStatus,
} from './state/launchSlice';
import { createTaskQueue } from './state/taskQueue';
import {
  registerLanguageListener,
  registerSubjectListeners,
} from './store/listeners';
import { loadStoredData } from './store/loadStoredData';
import { createAppStore, type AppStore } from './store/store';
import { watchDevice } from './store/watchDevice';
import { synchronizeWidgets } from './widgets/synchronize';

/** The app without its screens, shared by `<App>` and background runs. */
export interface Runtime {
  services: Services;
  store: AppStore;
  /** Loads stored data, once. Resolves to false on failure; call it again to retry. */
  start(): Promise<boolean>;
  /** Starts if necessary and brings alerts and widgets up to date. */
  refreshInBackground(): Promise<void>;
  /** Resolves when no storage, alert or widget work is pending. */
  waitUntilIdle(): Promise<void>;
  stop(): void;
}

export function createRuntime(services: Services): Runtime {
  const taskQueue = createTaskQueue();
  const { store, startListening } = createAppStore({ services, taskQueue });
  registerLanguageListener(startListening);
  let stopWatchingDevice: (() => void) | undefined;

  async function runLaunch(): Promise<boolean> {
    if (selectLaunchStatus(store.getState()) === 'ready') {
      return true;
    }
    const failure = await store.dispatch(loadStoredData());
    if (failure) {
      store.dispatch(launchFailed(failure));
      return false;
    }
    stopWatchingDevice = watchDevice(store, services);
    registerSubjectListeners(startListening);
    store.dispatch(launchSucceeded());
    return true;
  }

  function start(): Promise<boolean> {
    return taskQueue.run('launch', runLaunch);
  }

  return {
    services,
    store,
    start,
    async refreshInBackground() {
      if (await start()) {
        store.dispatch(refreshDeviceState());
        await Promise.all([
          store.dispatch(synchronizeAlerts()),
          store.dispatch(synchronizeWidgets()),
        ]);
      }
    },
    waitUntilIdle: taskQueue.waitUntilIdle,
    stop: () => stopWatchingDevice?.(),
  };
}
