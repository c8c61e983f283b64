import { LANGUAGES } from '../src/i18n/language';
import { SCREEN_STATES } from './states';
import { test } from './support/fixtures';
import { LARGE_TEXT_VARIANT, openScreenState } from './support/openScreenState';

const MAX_HEIGHT = 2400;

const VARIANTS = { 'de-large': LARGE_TEXT_VARIANT };
for (const language of LANGUAGES) {
  for (const colorScheme of ['light', 'dark']) {
    VARIANTS[`${language}-${colorScheme}`] = { language, colorScheme };
  }
}

function measureScrollOverflow(page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div:not([aria-hidden=true] *)')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

for (const state of SCREEN_STATES) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    test(`${state.name}.${variantName}`, async ({ app, page }) => {
      await openScreenState({ app, page }, state, variant);
      if (process.env.FULL_HEIGHT) {
        const { width, height } = page.viewportSize();
        const overflow = await measureScrollOverflow(page);
        await page.setViewportSize({
          width,
          height: Math.min(height + overflow, MAX_HEIGHT),
        });
      }
      await page.screenshot({
        path: `out/screenshots/${state.name}.${variantName}.png`,
      });
    });
  }
}
