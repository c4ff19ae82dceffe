import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {usePalette, useTheme} from '@/components/ui/theme';

export function ThemedNavigation({children}: {children: ReactNode}) {
  const {scheme} = useTheme();
  const {page} = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {...DefaultTheme.colors, background: page},
    }),
    [scheme, page],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
