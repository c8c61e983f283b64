import notifee, { EventType } from '@notifee/react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { handleTapEvent } from './notificationTaps';

/** Twice a day, because both systems postpone and skip runs. */
const FETCH_INTERVAL_MINUTES = 12 * 60;

/** Call it from the entry file: a headless start renders no component. */
export function registerBackgroundRefresh(refresh: () => Promise<void>): void {
  // The system throttles an app that leaves a task unfinished.
  function finishTask(taskId: string): void {
    BackgroundFetch.finish(taskId);
  }

  async function runTask(taskId: string): Promise<void> {
    try {
      await refresh();
    } finally {
      finishTask(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    runTask,
    finishTask,
  ).catch(error =>
    // iOS rejects while Background App Refresh is disabled.
    console.warn('Background fetch is unavailable', error),
  );

  notifee.onForegroundEvent(handleTapEvent);
  notifee.onBackgroundEvent(async event => {
    handleTapEvent(event);
    // On Android each delivery starts the app, even where periodic jobs are blocked.
    if (event.type === EventType.DELIVERED) {
      await refresh();
    }
  });
}
