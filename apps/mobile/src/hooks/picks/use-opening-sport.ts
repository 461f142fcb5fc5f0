import { getPicks } from '@overline/core/api/picks';
import { otherSport, type Sport } from '@overline/core/sports';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { setSport, useSport, useSportChosen } from '../../store/preferences';
import { useCall } from '../use-call';

/** Undefined while the answer is on its way, since a cached one may be from before the opener. */
function useSeasonOver(sport: Sport, enabled: boolean): boolean | undefined {
  const { data, isFetching } = useCall(getPicks, { query: { sport } }, { enabled });
  return enabled && !isFetching ? data?.seasonOver : undefined;
}

/** Once for each launch, leaves a sport whose season is over for one that is being played. */
export function useOpeningSport(): void {
  const sport = useSport();
  const chosen = useSportChosen();
  const deciding = useIsFocused() && !chosen;
  const over = useSeasonOver(sport, deciding);
  const otherOver = useSeasonOver(otherSport(sport), over === true);

  useEffect(() => {
    if (over === false || otherOver) setSport(sport);
    else if (otherOver === false) setSport(otherSport(sport));
  }, [sport, over, otherOver]);
}
