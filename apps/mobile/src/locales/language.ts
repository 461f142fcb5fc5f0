import { LANGUAGES, type Language, type Preferences } from '@overline/core/api/accounts';
import { getLocales, type Locale } from 'expo-localization';
import { usePreferences } from '../store/preferences';
import { TRANSLATORS, type Translate } from './translate';

/** "System" is the first of the phone's languages that the app speaks. */
export function chooseLanguage(locale: Preferences['locale'], phone: readonly Locale[]): Language {
  if (locale !== 'system') return locale;
  const [system = 'en'] = phone.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return system;
}

export function languageNow(): Language {
  return chooseLanguage(usePreferences.getState().locale, getLocales());
}

/** For words written outside a component, such as a banner's. */
export function translatorNow(): Translate {
  return TRANSLATORS[languageNow()];
}
