import type { TextStyle } from 'react-native';

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const RADIUS = { control: 14, card: 20, sheet: 28, pill: 999 } as const;

export const GUTTER = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 240;

/** On tablets, content sits in a centred column of this width. */
const MAX_CONTENT_WIDTH = 600;

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

export const SHADOWS = {
  card: '0 1px 10px rgba(60, 45, 20, 0.05)',
  floating: '0 6px 24px rgba(20, 15, 5, 0.16)',
} as const;

export interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  fontWeight: TextStyle['fontWeight'];
  /** Large styles grow less with the system's text size, as both platforms do. */
  maxScale: number;
}

export const TYPOGRAPHY = {
  display: { fontSize: 56, lineHeight: 64, fontWeight: '700', maxScale: 1.1 },
  largeTitle: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    maxScale: 1.3,
  },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', maxScale: 1.5 },
  headline: { fontSize: 18, lineHeight: 24, fontWeight: '600', maxScale: 1.6 },
  reading: { fontSize: 18, lineHeight: 28, fontWeight: '400', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400', maxScale: 2 },
  callout: { fontSize: 15, lineHeight: 21, fontWeight: '400', maxScale: 2 },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400', maxScale: 2 },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '500', maxScale: 2 },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** PostScript names, which are also the file names: iOS needs the one, Android the other. */
export const ARABIC_FONTS = {
  quran: 'AmiriQuran-Regular',
  general: 'Amiri-Regular',
} as const;
