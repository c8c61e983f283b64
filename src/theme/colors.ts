export const LIGHT_COLORS = {
  page: '#FAF7F2',
  card: '#FFFDF9',
  /** Floats above cards, where a shadow alone is not visible in the dark. */
  raised: '#FFFFFF',
  text: '#1A1814',
  secondaryText: '#6B6660',
  hairline: '#EDE8DF',
  /** The edge of a control that has no other cue; 3:1 against page and card. */
  outline: '#8F897F',
  accent: '#1F5F4A',
  onAccent: '#FFFFFF',
  accentWash: '#E2EEE9',
  warning: '#8A5A00',
  warningWash: '#F7ECD6',
  error: '#B91C1C',
  errorWash: '#FAE6E3',
  backdrop: 'rgba(20, 18, 16, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  page: '#141210',
  card: '#1D1A17',
  raised: '#26221E',
  text: '#E8E5DE',
  secondaryText: '#A09D95',
  hairline: '#2A2622',
  outline: '#76716A',
  accent: '#46A081',
  onAccent: '#141210',
  accentWash: '#152F25',
  warning: '#E5A02C',
  warningWash: '#2F2512',
  error: '#F87171',
  errorWash: '#351B19',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};
