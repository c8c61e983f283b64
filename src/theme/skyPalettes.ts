import type { ColorScheme } from './theme';

export interface SkyPalette {
  top: string;
  bottom: string;
  hills: string;
  text: string;
}

export const LIGHT_SKY_TEXT = '#FFFFFF';
const DARK_SKY_TEXT = '#12222E';

const LIGHT_SCHEME_SKIES = {
  fajr: {
    top: '#1E2A55',
    bottom: '#96607A',
    hills: '#5A4468',
    text: LIGHT_SKY_TEXT,
  },
  sunrise: {
    top: '#8CC2E8',
    bottom: '#FBE7C8',
    hills: '#CBD9BE',
    text: DARK_SKY_TEXT,
  },
  dhuhr: {
    top: '#72B4E8',
    bottom: '#D9EEF6',
    hills: '#B0D5CB',
    text: DARK_SKY_TEXT,
  },
  asr: {
    top: '#93BBD8',
    bottom: '#F8D49C',
    hills: '#E0B583',
    text: DARK_SKY_TEXT,
  },
  maghrib: {
    top: '#2B2757',
    bottom: '#B0543F',
    hills: '#66354A',
    text: LIGHT_SKY_TEXT,
  },
  isha: {
    top: '#0A1330',
    bottom: '#22395E',
    hills: '#13233F',
    text: LIGHT_SKY_TEXT,
  },
};

/** The time that began the current period of the day. */
export type SkyPeriod = keyof typeof LIGHT_SCHEME_SKIES;

/** Shared by Today and the Prayer Time widget. The dark scheme dims the day skies. */
export const SKY_PALETTES: Record<
  ColorScheme,
  Record<SkyPeriod, SkyPalette>
> = {
  light: LIGHT_SCHEME_SKIES,
  dark: {
    ...LIGHT_SCHEME_SKIES,
    sunrise: {
      top: '#1B456E',
      bottom: '#5A7782',
      hills: '#35565A',
      text: LIGHT_SKY_TEXT,
    },
    dhuhr: {
      top: '#154B80',
      bottom: '#3B779B',
      hills: '#245A6B',
      text: LIGHT_SKY_TEXT,
    },
    asr: {
      top: '#24486B',
      bottom: '#8D6C42',
      hills: '#5D4B37',
      text: LIGHT_SKY_TEXT,
    },
  },
};
