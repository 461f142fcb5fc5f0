import type { Language } from '@overline/core/api/accounts';
import { createContext, use } from 'react';
import { TRANSLATORS, type Translate } from '../locales/translate';

export const LanguageContext = createContext<Language>('en');

/** The language on screen, with "system" resolved. */
export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useT(): Translate {
  return TRANSLATORS[useLanguage()];
}
