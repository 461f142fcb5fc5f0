import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PALETTES, type Scheme } from '../../constants/colors';
import { LanguageContext } from '../../hooks/use-t';
import { SchemeContext } from '../../hooks/use-theme';
import { chooseLanguage } from '../../locales/language';
import { usePreferences } from '../../store/preferences';

function useChosenScheme(): Scheme {
  const theme = usePreferences((state) => state.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;

  // The keyboard, the system's bars and the window behind the app follow the choice too.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme]);

  return scheme;
}

export function PreferencesProvider({ children }: { children: ReactNode }) {
  const scheme = useChosenScheme();
  const locale = usePreferences((state) => state.locale);
  const language = chooseLanguage(locale, useLocales());
  return (
    <SchemeContext value={scheme}>
      <LanguageContext value={language}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </LanguageContext>
    </SchemeContext>
  );
}
