import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppColorScheme, useColors } from '../theme/theme';

/** Gives the navigator's own backgrounds the page color, so transitions do not flash. */
export function useNavigationTheme(): Theme {
  const { page } = useColors();
  const dark = useAppColorScheme() === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [dark, page],
  );
}
