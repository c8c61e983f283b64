// Jest runs these downloads on axios's fetch adapter; a browser, like a phone, uses XMLHttpRequest.
import { BUILT_IN_BUNDLE } from '../dev/node/dataFiles';
import { MAX_BUNDLE_BYTES } from '../src/library/bundleSchema';
import {
  createNextBundle,
  listFailingResponses,
  startContentServer,
} from '../test/support/contentServer';
import { expect, test } from './support/fixtures';

const TEXT_ID = 'bukhari-5641';
const REVISED_TRANSLATION = 'A revised translation.';
const findText = bundle => bundle.texts.find(text => text.id === TEXT_ID);
const nextBundle = createNextBundle(BUILT_IN_BUNDLE, bundle => {
  findText(bundle).translations.en = REVISED_TRANSLATION;
});
let server;

async function launchAndRefresh({ app, page }, timeoutMs) {
  await app.open('favorites', {
    controls: { content: { url: server.url, timeoutMs } },
    rows: {
      favorites: [{ textId: TEXT_ID, savedAt: '2027-01-10T08:00:00.000Z' }],
    },
  });
  await page.waitForFunction(
    () => !window.ferahDev.runtime.store.getState().library.isRefreshing,
  );
}

test.beforeEach(async () => {
  server = await startContentServer();
});

test.afterEach(() => server.stop());

test('a newer bundle shows without a restart', async ({ app, page }) => {
  server.publish(nextBundle);
  await launchAndRefresh({ app, page });
  await expect(app.getText(REVISED_TRANSLATION)).toBeVisible();
});

for (const [description, respond] of listFailingResponses(
  nextBundle,
  MAX_BUNDLE_BYTES,
)) {
  test(`the library stays after ${description}`, async ({ app, page }) => {
    server.respond = respond;
    await launchAndRefresh({ app, page }, 2000);
    expect(server.requestCount).toBe(1);
    await expect(
      app.getText(findText(BUILT_IN_BUNDLE).translations.en),
    ).toBeVisible();
  });
}
