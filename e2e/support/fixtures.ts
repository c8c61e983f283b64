import { test as base, expect } from '@playwright/test';

function createAppDriver(page) {
  async function waitUntilReady() {
    await page.getByRole('heading').first().waitFor();
    await waitUntilIdle();
  }

  function waitUntilIdle() {
    return page.evaluate(() => window.ferahDev.runtime.waitUntilIdle());
  }

  function setControl(name, changes) {
    return page.evaluate(
      control =>
        window.ferahDev.controls.get(control.name).set(control.changes),
      { name, changes },
    );
  }

  return {
    setControl,
    waitUntilIdle,
    /** Launches the app at a link path, from a Scenario (dev/scenario.ts). */
    async open(path = 'today', scenario = {}) {
      await page.addInitScript(value => {
        window.ferahScenario = value;
      }, scenario);
      await this.restart(path);
    },
    /** Kills the app and launches it again. Storage and controls are kept. */
    async restart(path = 'today') {
      await page.goto(`/${path}`);
      await waitUntilReady();
    },
    getControl: name =>
      page.evaluate(
        controlName => window.ferahDev.controls.get(controlName).get(),
        name,
      ),
    setNow: timestamp =>
      setControl('clock', { frozenAt: Date.parse(timestamp) }),
    getButton: name => page.getByRole('button', { name, exact: true }),
    /** Screens lower in the stack stay in the DOM, so only visible text counts. */
    getText: text =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    openTab: name => page.getByRole('tab', { name }).click(),
  };
}

export const test = base.extend({
  app: async ({ page }, provideFixture) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await provideFixture(createAppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
