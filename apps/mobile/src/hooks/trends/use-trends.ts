import { getTrends } from '@overline/core/api/trends';
import { TREND_TYPES } from '@overline/core/trends/trends';
import { router } from 'expo-router';
import { z } from 'zod';
import { useSport } from '../../store/preferences';
import { useCall } from '../use-call';
import { useParams } from '../use-params';

export const TREND_FILTERS = ['all', ...TREND_TYPES] as const;

const PARAMS = { type: z.enum(TREND_TYPES) };

function setFilter(filter: (typeof TREND_FILTERS)[number]): void {
  router.setParams({ type: filter === 'all' ? undefined : filter });
}

/** The sport's trends, of the type that the address names. */
export function useTrends() {
  const sport = useSport();
  const { type } = useParams(PARAMS);
  const query = useCall(getTrends, { query: { sport } });
  const trends = query.data?.trends.filter((trend) => !type || trend.type === type);
  return { query, sport, trends, filter: type ?? ('all' as const), setFilter };
}
