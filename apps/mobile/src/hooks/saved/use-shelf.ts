import type { KeptKind } from '@overline/core/accounts/gating';
import { groupBy } from '@overline/core/collections';
import { otherSport } from '@overline/core/sports';
import { MINUTE } from '@overline/core/time';
import { useMemo } from 'react';
import { withSport } from '../../services/saved/items';
import { useSport } from '../../store/preferences';
import { useUnlockedSports } from '../use-access';
import { useFreePlaces } from './use-free-places';
import { useKept } from './use-kept';

const NONE: never[] = [];

/** One page of Saved: this sport's items, how many the other has, and the free places taken. */
export function useShelf<Kind extends KeptKind>(kind: Kind) {
  const sport = useSport();
  const { query, items: all, isUnsent } = useKept(kind, MINUTE);
  const bySport = useMemo(() => groupBy(all, (item) => withSport(item).sport), [all]);
  const taken = useFreePlaces(all).length;
  return {
    kind,
    sport,
    query,
    all,
    isUnsent,
    items: bySport.get(sport) ?? NONE,
    elsewhere: bySport.get(otherSport(sport))?.length ?? 0,
    /** Null where a plan lifts this sport's limit. */
    placesTaken: useUnlockedSports().includes(sport) ? null : taken,
  };
}

export type Shelf<Kind extends KeptKind> = ReturnType<typeof useShelf<Kind>>;
