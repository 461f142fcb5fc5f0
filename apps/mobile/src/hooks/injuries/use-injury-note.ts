import type { Injury } from '@overline/core/api/common';
import { STATUS_OF } from '@overline/core/league/player';
import { spanishInjuryNote } from '../../locales/es/injury-note';
import { useFormat } from '../use-format';
import { useLanguage, useT } from '../use-t';

/** Words an injury in the user's language: "Doubtful", "Left ankle; sprain", "Reported Jan 5". */
export function useInjuryNote() {
  const t = useT();
  const language = useLanguage();
  const format = useFormat();
  return ({ designation, note, day, dated }: Injury) => ({
    designation:
      designation === 'doubtful'
        ? t('injuries.doubtful')
        : t(`statuses.${STATUS_OF[designation]}.long`),
    note: note && language === 'es' ? spanishInjuryNote(note) : note,
    date: t(dated ? 'injuries.reported' : 'injuries.forGame', { day: format.day(day) }),
  });
}
