import { createContext, useContext } from 'react';

const LARGE_TEXT_SCALE = 1.3;

export const FontScaleContext = createContext(1);

/** The system's text size; 1 is the default. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

/** True when side-by-side labels should be stacked instead. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}
