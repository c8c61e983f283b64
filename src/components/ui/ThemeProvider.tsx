import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { selectSettings } from '../../settings/selectors';
import { selectFontScale } from '../../state/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { ColorSchemeContext, createThemedStyles } from '../../theme/theme';
import { FontScaleContext } from './fontScale';

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const appearance = useAppSelector(state => selectSettings(state).appearance);
  const fontScale = useAppSelector(selectFontScale);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={scheme}>
      <FontScaleContext value={fontScale}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        <Page>{children}</Page>
      </FontScaleContext>
    </ColorSchemeContext>
  );
}

function Page({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().page}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
