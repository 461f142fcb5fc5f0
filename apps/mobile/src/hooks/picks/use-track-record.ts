import { daySchema } from '@overline/core/api/common';
import { getTrackRecord } from '@overline/core/api/picks';
import type { Sport } from '@overline/core/sports';
import { router } from 'expo-router';
import { z } from 'zod';
import { useCall } from '../use-call';
import { useParams } from '../use-params';

export const PERIODS = ['week', 'month', 'season'] as const;
export const BREAKDOWNS = ['day', 'market'] as const;

const choices = z.object({ period: z.enum(PERIODS), by: z.enum(BREAKDOWNS), date: daySchema });

/** The record, with the period, breakdown and day that the address names. */
export function useTrackRecord(sport: Sport) {
  const query = useCall(getTrackRecord, { query: { sport } });
  const { period = 'month', by = 'day', date } = useParams(choices.shape);
  const days = query.data?.[period].days ?? [];
  return {
    query,
    period,
    by,
    day: days.find(({ day }) => day === date) ?? days[0],
    change: (changes: Partial<z.infer<typeof choices>>) => router.setParams(changes),
  };
}

export type TrackRecord = ReturnType<typeof useTrackRecord>;
export type DayRecord = NonNullable<TrackRecord['day']>;
