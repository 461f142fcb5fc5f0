import type { Matchup } from '@overline/core/api/games';
import type { Game } from '@overline/core/league/game';
import type { League } from '@overline/core/league/league';
import { teamRecord } from '@overline/core/league/team-form';
import { gameRef } from '../league/refs.ts';
import type { TeamOdds } from './team-odds.ts';

export function matchupView(league: League, odds: TeamOdds, game: Game): Matchup {
  const counts = ({ season, regularSeason, startAt }: Game) =>
    season === game.season && regularSeason && startAt <= game.startAt;
  const record = (teamId: string) =>
    teamRecord(league.schedule.resultsOf(teamId).filter(counts), teamId);
  return {
    ...gameRef(league, game),
    ...odds.lines(game),
    season: game.season,
    homeRecord: record(game.homeId),
    awayRecord: record(game.awayId),
  };
}
