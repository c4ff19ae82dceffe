import {vars} from 'nativewind';
import {useMemo, type ReactNode} from 'react';
import {StatusBar, useColorScheme, useWindowDimensions, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {MAX_TEXT_SCALE, ThemeContext} from '../theme';
import {cssNameOf, palettes, type Palette} from '../theme/tokens';

export {OverlayHost} from './OverlayHost';

// Tailwind adds opacity, as in `bg-scrim/50`, only to a colour given as bare channels.
const channelsOf = (hex: string) =>
  [1, 3, 5].map(start => parseInt(hex.slice(start, start + 2), 16)).join(' ');

const variablesOf = (palette: Palette) =>
  vars(
    Object.fromEntries(
      Object.entries(palette).map(([color, hex]) => [`--${cssNameOf(color)}`, channelsOf(hex)]),
    ),
  );

const variables = {light: variablesOf(palettes.light), dark: variablesOf(palettes.dark)};

interface KitProviderProps {
  appearance: 'system' | 'light' | 'dark';
  textScale: number;
  children: ReactNode;
}

export function KitProvider({appearance, textScale: appTextScale, children}: KitProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const textScale = Math.min(appTextScale * useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const theme = useMemo(
    () => ({scheme, appTextScale, textScale}),
    [scheme, appTextScale, textScale],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView>
        <View className="flex-1 overflow-hidden bg-page" style={variables[scheme]}>
          {children}
        </View>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
