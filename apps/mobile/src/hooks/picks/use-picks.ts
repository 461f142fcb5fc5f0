import { getPicks } from '@overline/core/api/picks';
import { passesFilters, type PickFilters } from '@overline/core/picks/filters';
import type { Sport } from '@overline/core/sports';
import { MINUTE } from '@overline/core/time';
import { useMemo } from 'react';
import { usePickFilters } from '../../store/pick-filters';
import { useCall } from '../use-call';

/** The present list, and what the filters leave of it. */
export function usePicks(sport: Sport) {
  const query = useCall(getPicks, { query: { sport } }, { refetchInterval: MINUTE });
  const filters = usePickFilters((bySport) => bySport[sport]);
  const all = query.data?.picks;
  const shown = useMemo(() => all?.filter((pick) => passesFilters(pick, filters)), [all, filters]);
  const setFilters = (next: PickFilters) => usePickFilters.setState({ [sport]: next });
  return { query, shown, filters, setFilters };
}
