import type { Language } from '@overline/core/api/accounts';
import { I18n } from 'i18n-js';
import { en } from './en';
import { es } from './es';
import type { Entries, ValuesFor } from './types';

type Messages = { [Entry in Entries<typeof en> as Entry['key']]: Entry['message'] };

export type Translate = <Key extends keyof Messages>(
  key: Key,
  ...values: ValuesFor<Messages[Key]>
) => string;

const i18n = new I18n({ en, es });

function translator(locale: Language): Translate {
  return (key: string, values?: object) => i18n.t(key, { ...values, locale });
}

export const TRANSLATORS: Record<Language, Translate> = {
  en: translator('en'),
  es: translator('es'),
};
