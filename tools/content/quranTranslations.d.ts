declare module '@kmaslesa/quran-translations' {
  export function getHolyQuranTranslation(): {
    sura: number;
    ayaNumber: number;
    translation: Record<string, string>;
  }[];
}
