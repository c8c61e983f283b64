// notifee's JavaScript, validators included, runs unmocked on a fake native module.
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const ALERT = {
  id: 'dhuhr-1',
  at: Date.UTC(2100, 0),
  title: 'Dhuhr at 13:18',
  body: 'Istanbul',
  channel: 'prayer',
  path: 'times',
  isExact: true,
  deviceTimeZone: 'Europe/Istanbul',
};

function createNativeModule() {
  const triggers = [];
  return {
    ANDROID_API_LEVEL: 34,
    triggers,
    createChannels: jest.fn(),
    createTriggerNotification: async (notification, trigger) =>
      triggers.push({ notification, trigger }),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    getTriggerNotifications: async () => triggers,
    isBatteryOptimizationEnabled: async () => true,
    isChannelBlocked: async id => id === 'suhoor',
  };
}

function loadModules(platform, refresh = jest.fn()) {
  const nativeModule = createNativeModule();
  jest.resetModules();
  jest.doMock('react-native', () => ({
    AppRegistry: { registerHeadlessTask: () => {} },
    NativeEventEmitter: class {
      addListener() {}
    },
    NativeModules: { NotifeeApiModule: nativeModule },
    Platform: { OS: platform },
  }));
  const { default: notifee, ...enums } = require('@notifee/react-native');
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  require('../../native/backgroundRefresh').registerBackgroundRefresh(refresh);
  const backgroundFetch = require('react-native-background-fetch');
  return {
    ...enums,
    backgroundFetch,
    nativeModule,
    notifier: require('../../native/notifier').notifier,
    emitBackgroundEvent: onBackgroundEvent.mock.calls[0][0],
    runHeadlessTask: backgroundFetch.registerHeadlessTask.mock.calls[0][0],
  };
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

test.each(['ios', 'android'])(
  'on %s an alert reads back unchanged',
  async platform => {
    const { notifier } = loadModules(platform);
    await notifier.schedule(ALERT);
    expect(await notifier.listPending()).toEqual([ALERT]);
  },
);

test.each([
  [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [false, 'SET_AND_ALLOW_WHILE_IDLE'],
])('C20: isExact=%s uses %s', async (isExact, alarmType) => {
  const { AlarmType, nativeModule, notifier } = loadModules('android');
  await notifier.schedule({ ...ALERT, isExact });
  expect(nativeModule.triggers[0].trigger).toMatchObject({
    timestamp: ALERT.at,
    alarmManager: { type: AlarmType[alarmType] },
  });
});

test('C23: every channel but the silent one has the default sound', async () => {
  const { nativeModule, notifier } = loadModules('android');
  await notifier.createChannels(channel => channel);
  const [channels] = nativeModule.createChannels.mock.calls[0];
  expect(channels.map(({ id, sound }) => [id, sound])).toEqual([
    ['prayer', 'default'],
    ['suhoor', 'default'],
    ['reminder', 'default'],
    ['silent', undefined],
  ]);
});

test.each([
  ['prayer', 'default'],
  ['silent', undefined],
])('on iOS channel %s has sound %s', async (channel, expected) => {
  const { nativeModule, notifier } = loadModules('ios');
  await notifier.schedule({ ...ALERT, channel });
  expect(nativeModule.triggers[0].notification.ios.sound).toBe(expected);
});

test.each([
  ['prayer', 'timeSensitive'],
  ['suhoor', 'timeSensitive'],
  ['reminder', 'active'],
])('on iOS channel %s has interruption level %s', async (channel, expected) => {
  const { nativeModule, notifier } = loadModules('ios');
  await notifier.schedule({ ...ALERT, channel });
  expect(nativeModule.triggers[0].notification.ios.interruptionLevel).toBe(
    expected,
  );
});

test('Android receives the whole body as escaped HTML', async () => {
  const { nativeModule, notifier } = loadModules('android');
  await notifier.schedule({ ...ALERT, body: 'a <b> & c\nd' });
  expect(nativeModule.triggers[0].notification.android.style.text).toBe(
    'a &lt;b> &amp; c<br>d',
  );
});

test.each([
  ['ios', { authorizationStatus: 1 }, false],
  ['android', { authorizationStatus: 0, android: { alarm: 0 } }, true],
])(
  '%s settings %j map to a status',
  async (platform, settings, isRestricted) => {
    const { nativeModule, notifier } = loadModules(platform);
    nativeModule.getNotificationSettings.mockResolvedValue(settings);
    expect(await notifier.getStatus()).toEqual({
      platform,
      permission: isRestricted ? 'denied' : 'granted',
      allowsExactAlarms: !isRestricted,
      isBatteryOptimized: isRestricted,
      hasBlockedChannel: isRestricted,
    });
  },
);

test.each(['ios', 'android'])(
  'on %s the tap that started the app is delivered once',
  async platform => {
    const { emitBackgroundEvent, EventType, nativeModule, notifier } =
      loadModules(platform);
    await notifier.schedule(ALERT);
    const [{ notification }] = nativeModule.triggers;
    nativeModule.getInitialNotification.mockResolvedValue({ notification });
    await emitBackgroundEvent({
      type: EventType.PRESS,
      detail: { notification },
    });

    const listener = jest.fn();
    const unsubscribe = notifier.subscribeToTaps(listener);
    await flushPromises();
    unsubscribe();
    notifier.subscribeToTaps(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([['times']]);
  },
);

test.each([
  ['DELIVERED', 1],
  ['TRIGGER_NOTIFICATION_CREATED', 0],
])('a %s event starts %i refreshes', async (eventName, expectedCount) => {
  const refresh = jest.fn();
  const { emitBackgroundEvent, EventType } = loadModules('android', refresh);
  await emitBackgroundEvent({ type: EventType[eventName], detail: {} });
  expect(refresh).toHaveBeenCalledTimes(expectedCount);
});

test('a headless task finishes even if the refresh rejects', async () => {
  const refresh = () => Promise.reject(new Error('refresh failed'));
  const { backgroundFetch, runHeadlessTask } = loadModules('android', refresh);
  await expect(runHeadlessTask({ taskId: 'fetch' })).rejects.toThrow();
  expect(backgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a headless timeout finishes without waiting for the refresh', async () => {
  const refresh = () => new Promise(() => {});
  const { backgroundFetch, runHeadlessTask } = loadModules('android', refresh);
  await runHeadlessTask({ taskId: 'fetch', timeout: true });
  expect(backgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
