import { getPicks } from '@overline/core/api/picks';
import type { Sport } from '@overline/core/sports';
import { useMemo } from 'react';
import { useCall } from '../use-call';
import type { DayRecord } from './use-track-record';

/** The picks behind one day's record. That day's list also holds later games', which are left out. */
export function useDayPicks(sport: Sport, record: DayRecord | undefined) {
  const date = record?.day;
  const query = useCall(getPicks, { query: { sport, date } }, { enabled: !!date });
  const list = date ? query.data : undefined;
  const picks = useMemo(
    () => list?.picks.filter(({ game }) => game.day === date && game.state !== 'scheduled') ?? [],
    [list, date],
  );
  const made = record ? record.hits + record.misses + record.voids + record.pending : 0;
  const lockedCount = Math.max(0, Math.min(list?.lockedCount ?? 0, made - picks.length));
  return { query, picks, lockedCount };
}
