export const LANGUAGES = ['tr', 'en', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name, so that a user can always find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  tr: 'Türkçe',
  en: 'English',
  de: 'Deutsch',
};

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Returns the first supported code of `preferredCodes`, or English. */
export function resolveLanguage(preferredCodes: readonly string[]): Language {
  return preferredCodes.find(isLanguage) ?? 'en';
}
