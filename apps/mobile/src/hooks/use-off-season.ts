import { getGames } from '@overline/core/api/games';
import { getPicks } from '@overline/core/api/picks';
import { otherSport, type Sport } from '@overline/core/sports';
import { router } from 'expo-router';
import { hrefs } from '../navigation/hrefs';
import { queryClient } from '../services/query-client';
import { setSport } from '../store/preferences';
import { useCall } from './use-call';
import { useT } from './use-t';

export type OffSeason = ReturnType<typeof useOffSeason>;

/** What to say of a sport with no game in sight, and the best place to go from there. */
export function useOffSeason(sport: Sport, enabled = false) {
  const t = useT();
  const other = otherSport(sport);
  const gameDays = useCall(getGames, { query: { sport } }, { enabled }).data?.gameDays;
  const bothOver = useCall(getPicks, { query: { sport: other } }, { enabled }).data?.seasonOver;
  // A sport without a schedule has had no season that could be over.
  const unscheduled = gameDays?.length === 0;

  function action() {
    if (!bothOver)
      return { label: t(`offSeason.switchTo.${other}`), onPress: () => setSport(other) };
    if (unscheduled)
      return { label: t('offSeason.check'), onPress: () => void queryClient.invalidateQueries() };
    return { label: t('common.seeGames'), onPress: () => router.navigate(hrefs.games()) };
  }

  return {
    icon: unscheduled ? 'calendar-clear-outline' : 'trophy-outline',
    title: t(unscheduled ? 'offSeason.unscheduled' : 'offSeason.title'),
    action: action(),
  } as const;
}
