import type { Limits } from '../premium/limits';
import { selectLimits } from '../premium/selectors';
import type { RootState } from '../state/types';
import type { LibraryText } from './bundleSchema';

export function isTextLocked(text: LibraryText, limits: Limits): boolean {
  return text.premium && !limits.premiumTexts;
}

export function selectIsTextLocked(
  state: RootState,
  text: LibraryText,
): boolean {
  return isTextLocked(text, selectLimits(state));
}
