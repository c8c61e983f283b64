import AxeBuilder from '@axe-core/playwright';
import { SCREEN_STATES } from './states';
import { findLayoutFaults } from './support/findLayoutFaults';
import { expect, test } from './support/fixtures';
import { LARGE_TEXT_VARIANT, openScreenState } from './support/openScreenState';

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`),
  );
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no axe violation, light or dark`, async ({
    app,
    page,
  }) => {
    await openScreenState({ app, page }, state, {
      language: 'en',
      colorScheme: 'light',
    });
    expect(await findAxeViolations(page)).toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    expect(await findAxeViolations(page)).toEqual([]);
  });

  test(`C39: ${state.name} fits 320 points in German at 200% text`, async ({
    app,
    page,
  }) => {
    await openScreenState({ app, page }, state, LARGE_TEXT_VARIANT);

    await expect
      .poll(() => page.evaluate(findLayoutFaults), { timeout: 3000 })
      .toEqual([]);
  });
}
