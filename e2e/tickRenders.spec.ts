import { expect, test } from './support/fixtures';
import {
  countTickRenders,
  installRenderCounter,
  mountAllTabs,
  RAMADAN_MORNING,
} from './support/tickRenders';

test.beforeEach(({ page }) => page.addInitScript(installRenderCounter));

async function expectAtMostFourRenders(page) {
  const renderCount = await countTickRenders(page);
  expect(renderCount).toBeGreaterThan(0);
  expect(renderCount).toBeLessThanOrEqual(4);
}

test('a tick renders at most 4 components, with every tab mounted', async ({
  app,
  page,
}) => {
  await app.open();
  await mountAllTabs(page);
  await expectAtMostFourRenders(page);
});

test('a tick renders at most 4 components in Ramadan', async ({
  app,
  page,
}) => {
  await app.open('today', { now: RAMADAN_MORNING });
  await expectAtMostFourRenders(page);
});
