import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The scheme in use, after the appearance setting is applied. */
export function useAppColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useAppColorScheme()];
}

/** Returns a hook for a style sheet that is built once per color scheme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(defineStyles: (colors: Colors) => Styles): () => Styles {
  const sheets: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const scheme = useAppColorScheme();
    return (sheets[scheme] ??= StyleSheet.create(
      defineStyles(COLORS_BY_SCHEME[scheme]),
    ));
  };
}
