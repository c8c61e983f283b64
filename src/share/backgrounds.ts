import type { Limits } from '../premium/limits';

/** In display order. Both colors keep 4.5:1 against the artwork behind the text. */
export const BACKGROUNDS = [
  { id: 'dawn', premium: false, textColor: '#26244A', accentColor: '#653659' },
  {
    id: 'emerald',
    premium: false,
    textColor: '#FFFBF0',
    accentColor: '#F3DAA3',
  },
  {
    id: 'manuscript',
    premium: false,
    textColor: '#2B2114',
    accentColor: '#213F6B',
  },
  { id: 'night', premium: true, textColor: '#FFFFFF', accentColor: '#FBEFC8' },
  { id: 'dunes', premium: true, textColor: '#3A2216', accentColor: '#682D19' },
  { id: 'mosque', premium: true, textColor: '#FFFFFF', accentColor: '#FFE9C7' },
  { id: 'arch', premium: true, textColor: '#1C3238', accentColor: '#7D3524' },
  { id: 'tiles', premium: true, textColor: '#FFFCF2', accentColor: '#F0CF8A' },
  { id: 'olive', premium: true, textColor: '#232E1C', accentColor: '#41572F' },
  {
    id: 'lanterns',
    premium: true,
    textColor: '#FFF6E8',
    accentColor: '#F7CF8C',
  },
] as const;

export type Background = (typeof BACKGROUNDS)[number];
export type BackgroundId = Background['id'];

export function isBackgroundLocked(
  background: Background,
  limits: Limits,
): boolean {
  return background.premium && !limits.premiumBackgrounds;
}
