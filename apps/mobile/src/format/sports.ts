import type { Sport } from '@overline/core/sports';
import type { Translate } from '../locales/translate';

/** "football", for the middle of a sentence. */
export function sportWord(t: Translate, sport: Sport): string {
  return t(`sports.${sport}.long`).toLowerCase();
}
