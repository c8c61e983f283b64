import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function createTranslator(language) {
  const directory = path.join(__dirname, '../../src/i18n/locales', language);
  const translation = Object.fromEntries(
    readdirSync(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        path.basename(fileName, '.json'),
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      ]),
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: { [language]: { translation } },
  });
  return i18n.t;
}

/** The hardest layout that the app supports. */
export const LARGE_TEXT_VARIANT = {
  language: 'de',
  colorScheme: 'light',
  fontScale: 2,
  viewport: { width: 320, height: 640 },
};

/** Brings the page into one of SCREEN_STATES. */
export async function openScreenState(
  { app, page },
  state,
  { language, colorScheme, fontScale = 1, viewport },
) {
  if (viewport) {
    await page.setViewportSize(viewport);
  }
  await page.emulateMedia({ colorScheme });
  const controls = state.scenario?.controls;
  await app.open(state.path, {
    ...state.scenario,
    language,
    controls: { ...controls, device: { ...controls?.device, fontScale } },
  });
  await state.prepare?.({ app, page, t: createTranslator(language) });
  await page.evaluate(() => document.fonts.ready);
}
