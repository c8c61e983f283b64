import { selectLimits } from '../premium/selectors';
import type { RootState } from '../state/types';
import type { LibraryText } from './bundleSchema';

export function selectIsTextLocked(
  state: RootState,
  text: LibraryText,
): boolean {
  return text.premium && !selectLimits(state).premiumTexts;
}
