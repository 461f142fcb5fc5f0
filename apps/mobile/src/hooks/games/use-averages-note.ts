import { seasonLabel, type Sport } from '@overline/core/sports';
import { useT } from '../use-t';

/** Names the season that averages come from, and says so where it is the last one. */
export function useAveragesNote(sport: Sport, averages: { season: number; lastSeason: boolean }) {
  const t = useT();
  const season = seasonLabel(sport, averages.season);
  return t(averages.lastSeason ? 'games.perGameLastSeason' : 'games.perGame', { season });
}
