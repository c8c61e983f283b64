/** Binds each Quranic mark to the word before it: at the start of a line it is drawn twice. */
export function attachPauseMarks(arabic: string): string {
  return arabic.replace(/ (?=[\u06D6-\u06DD\u06E9])/g, '\u00A0');
}
