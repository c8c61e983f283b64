import { createInstance, type TFunction } from 'i18next';
import type { Language } from './language';
import * as de from './locales/de';
import * as en from './locales/en';
import * as tr from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
  resources: {
    tr: { translation: { ...tr } },
    en: { translation: { ...en } },
    de: { translation: { ...de } },
  },
});

/** For text outside React, such as alerts and widgets. */
export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
