export const MAX_BODY_LENGTH = 5000;
export const MAX_TITLE_LENGTH = 200;

/** Far above the entry limits, and below the 2 MB that Android can read back. */
export const MAX_DRAFT_TEXT_LENGTH = 100_000;

export function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

/** Counts composed code points, so that "ü" is one character in either Unicode form. */
export function countCharacters(text: string): number {
  return Array.from(cleanText(text).normalize('NFC')).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  // The first test spares the slow count when thousands of entries are loaded.
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}

/** True if `text` holds only whitespace and invisible formatting characters. */
export function isBlank(text: string): boolean {
  return !/[^\s\u200B-\u200F\u2060]/.test(text);
}
