import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIGHT_SKY_TEXT, type SkyPalette } from '../../theme/skyPalettes';

/** Continues the sky behind the status bar, so that scrolled content stays clear of it. */
export function SkyStatusBar({
  palette,
}: {
  palette: SkyPalette;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const barStyle =
    palette.text === LIGHT_SKY_TEXT ? 'light-content' : 'dark-content';
  return (
    <View style={{ height: insets.top, backgroundColor: palette.top }}>
      {isFocused && <StatusBar barStyle={barStyle} />}
    </View>
  );
}
