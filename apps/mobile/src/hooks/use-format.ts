import type { Language } from '@overline/core/api/accounts';
import { remember } from '@overline/core/collections';
import { dateFormats } from '../format/dates';
import { gameFormats } from '../format/games';
import { numberFormats } from '../format/numbers';
import { pickFormats } from '../format/picks';
import { TRANSLATORS } from '../locales/translate';
import { useToday } from './use-now';
import { useLanguage } from './use-t';

function formats(language: Language, today: string) {
  const t = TRANSLATORS[language];
  const dates = dateFormats(t, language, today);
  return { ...numberFormats, ...dates, ...gameFormats(t, dates), ...pickFormats(t) };
}

export type Format = ReturnType<typeof formats>;

const shared = new Map<string, Format>();

/** Every way in which the app writes a number, a time, a game or a pick. */
export function useFormat(): Format {
  const language = useLanguage();
  const today = useToday();
  return remember(shared, `${language} ${today}`, () => formats(language, today));
}
