import { createContentSource } from '../../native/contentSource';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import { MAX_BUNDLE_BYTES } from '../../src/library/bundleSchema';
import { saveBundleJson } from '../../src/library/bundleStorage';
import { refreshBundle } from '../../src/library/refresh';
import { selectBundle } from '../../src/library/selectors';
import { selectLaunchStatus } from '../../src/state/launchSlice';
import {
  createNextBundle,
  listFailingResponses,
  startContentServer,
} from '../support/contentServer';
import { startTestApp } from '../support/testApp';

const nextBundle = createNextBundle(BUILT_IN_BUNDLE);
let server;
let app;

function waitForRefresh({ runtime: { store } }) {
  return new Promise(resolve => {
    const resolveIfIdle = () =>
      !store.getState().library.isRefreshing && resolve();
    store.subscribe(resolveIfIdle);
    resolveIfIdle();
  });
}

function publishAndRefresh(bundle) {
  server.publish(bundle);
  return app.dispatch(refreshBundle());
}

beforeEach(async () => {
  server = await startContentServer();
  app = await startTestApp();
  await app.setControl('content', { url: server.url });
});

afterEach(() => server.stop());

test('a newer valid bundle is in use at once', async () => {
  expect(await publishAndRefresh(nextBundle)).toBe('updated');
  expect(app.select(selectBundle).version).toBe(nextBundle.version);
});

test('a download is still in use after an offline restart', async () => {
  await publishAndRefresh(nextBundle);
  await app.setControl('network', { condition: 'offline' });
  expect((await app.restart()).select(selectBundle)).toEqual(nextBundle);
});

test.each(listFailingResponses(nextBundle, MAX_BUNDLE_BYTES))(
  'the current bundle stays after %s',
  async (_, respond) => {
    server.respond = respond;
    await app.setControl('content', { timeoutMs: 1000 });
    expect(await app.dispatch(refreshBundle())).toBe('downloadFailed');
    expect(server.requestCount).toBe(1);
    expect(app.select(selectBundle)).toEqual(BUILT_IN_BUNDLE);
  },
);

test.each([
  ['an HTML page', '<!doctype html><h1>Sign in to the Wi-Fi</h1>'],
  ['an empty body', ''],
  ['truncated JSON', JSON.stringify(nextBundle).slice(0, -100)],
])('the current bundle stays after %s', async (_, body) => {
  server.respond = response => response.end(body);
  expect(await app.dispatch(refreshBundle())).toBe('invalid');
  expect(app.select(selectBundle)).toEqual(BUILT_IN_BUNDLE);
});

test('a bundle with a missing language is refused', async () => {
  const bundle = createNextBundle(
    BUILT_IN_BUNDLE,
    ({ texts }) => delete texts[9].translations.de,
  );
  expect(await publishAndRefresh(bundle)).toBe('invalid');
  expect(app.select(selectBundle)).toEqual(BUILT_IN_BUNDLE);
});

test('an older version does not replace a download', async () => {
  await publishAndRefresh(nextBundle);
  expect(await publishAndRefresh(BUILT_IN_BUNDLE)).toBe('notNewer');
  expect(app.select(selectBundle).version).toBe(nextBundle.version);
});

test('the built-in bundle wins over a download that is not newer', async () => {
  const download = { ...nextBundle, version: BUILT_IN_BUNDLE.version };
  await app.dispatch(
    saveBundleJson(download.version, JSON.stringify(download)),
  );
  await app.setControl('network', { condition: 'offline' });
  expect((await app.restart()).select(selectBundle)).toEqual(BUILT_IN_BUNDLE);
});

test('a damaged download falls back to the built-in bundle', async () => {
  await publishAndRefresh(nextBundle);
  app.storage.databases.bundleChunks.set(
    `bundleChunks/${nextBundle.version}-0`,
    '{',
  );
  expect((await app.restart()).select(selectBundle)).toEqual(BUILT_IN_BUNDLE);
});

test('the current bundle stays if the download cannot be stored', async () => {
  await app.setControl('storage', { failure: 'writes' });
  expect(await publishAndRefresh(nextBundle)).toBe('writeFailed');
  expect(app.select(selectBundle)).toEqual(BUILT_IN_BUNDLE);
});

test('a 4 MB bundle is stored in values that Android can read back', async () => {
  await publishAndRefresh({ ...nextBundle, padding: 'ﷺ'.repeat(1_100_000) });
  const byteCounts = [...app.storage.databases.bundleChunks.values()].map(
    value => new Blob([value]).size,
  );
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test('a second download removes the chunks of the first', async () => {
  await publishAndRefresh(nextBundle);
  await publishAndRefresh(createNextBundle(nextBundle));
  expect([...app.storage.databases.bundleChunks.keys()]).not.toContain(
    `bundleChunks/${nextBundle.version}-0`,
  );
});

test('launch finishes while the download is pending', async () => {
  const fetchBundleJson = jest.fn(() => new Promise(() => {}));
  const launchedApp = await startTestApp(
    {},
    { contentSource: { fetchBundleJson } },
  );
  expect(fetchBundleJson).toHaveBeenCalledTimes(1);
  expect(launchedApp.select(selectLaunchStatus)).toBe('ready');
});

test('resuming downloads once per date', async () => {
  server.publish(BUILT_IN_BUNDLE);
  for (const timestamp of [
    '2027-01-15T09:00Z',
    '2027-01-15T15:00Z',
    '2027-01-16T09:00Z',
  ]) {
    await app.setNow(timestamp);
    await app.resume();
    await waitForRefresh(app);
  }
  expect(server.requestCount).toBe(2);
});

test('the release downloads nothing without a contentUrl', async () => {
  expect(await createContentSource('').fetchBundleJson()).toBeNull();
});

test('the release refuses a contentUrl without HTTPS', async () => {
  await expect(
    createContentSource(server.url).fetchBundleJson(),
  ).rejects.toThrow('must use HTTPS');
  expect(server.requestCount).toBe(0);
});
