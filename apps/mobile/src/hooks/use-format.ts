import { useMemo } from 'react';
import { dateFormats } from '../format/dates';
import { gameFormats } from '../format/games';
import { numberFormats } from '../format/numbers';
import { pickFormats } from '../format/picks';
import { useToday } from './use-now';
import { useLanguage, useT } from './use-t';

/** Every way in which the app writes a number, a time, a game or a pick. */
export function useFormat() {
  const t = useT();
  const language = useLanguage();
  const today = useToday();
  return useMemo(() => {
    const dates = dateFormats(t, language, today);
    return { ...numberFormats, ...dates, ...gameFormats(t, dates), ...pickFormats(t) };
  }, [t, language, today]);
}

export type Format = ReturnType<typeof useFormat>;
