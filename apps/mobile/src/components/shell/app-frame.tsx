import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PALETTES, type Colors } from '../../constants/colors';
import { useTheme } from '../../hooks/use-theme';
import { BannerHost } from '../ui/banner-host';

export const OverlayContext = createContext<ReactNode>(null);

function navigationTheme(base: Theme, { page, text, rule }: Colors): Theme {
  return {
    ...base,
    colors: { ...base.colors, background: page, card: page, primary: text, text, border: rule },
  };
}

const NAVIGATION_THEMES = {
  light: navigationTheme(DefaultTheme, PALETTES.light),
  dark: navigationTheme(DarkTheme, PALETTES.dark),
};

/** The screens, their banners and the entry's overlay. Safe areas are measured without the last. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { scheme } = useTheme();
  const overlay = use(OverlayContext);
  return (
    <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <SafeAreaProvider>
        {children}
        <BannerHost />
      </SafeAreaProvider>
      {overlay}
    </ThemeProvider>
  );
}
