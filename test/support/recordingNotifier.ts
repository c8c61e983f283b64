import { startTestApp } from './testApp';

/** Records the stand-in's calls from now on. The calls still take effect. */
export function recordNotifierCalls(app) {
  const { notifier } = app.runtime.services;
  return {
    requestPermission: jest.spyOn(notifier, 'requestPermission'),
    schedule: jest.spyOn(notifier, 'schedule'),
    cancel: jest.spyOn(notifier, 'cancel'),
  };
}

export function getPendingAlerts(app) {
  return app.controls.get('notifier').get().pending;
}

export function getDeliveredAlerts(app) {
  return app.controls.get('notifier').get().delivered;
}

/** `notifier` is the stand-in's initial state; the other options form a Scenario. */
export function startAppWithAlerts(
  alertSettings,
  { method = 'diyanet', notifier = {}, ...scenario } = {},
) {
  return startTestApp({
    ...scenario,
    controls: { notifier },
    documents: { alertSettings, prayerSettings: { method } },
  });
}

export async function dispatchAndWait(app, thunk) {
  const result = await app.dispatch(thunk);
  await app.runtime.waitUntilIdle();
  return result;
}
