import { groupBy } from '../collections.ts';
import type { Market, Stats } from '../markets.ts';
import { compareNames } from '../names.ts';
import { mean } from '../numbers.ts';
import { statValue } from '../samples/log.ts';
import type { Position } from '../sports.ts';
import { TEAMS } from '../teams/teams.ts';
import { opponentOf } from './game.ts';
import type { Schedule } from './schedule.ts';

/** What all of one team's players at one position gained together in one game. */
export interface PositionTotal {
  gameId: string;
  teamId: string;
  position: string | null;
  /** A publisher's stat file gave some of these rows, so the team's box score is whole. */
  published: boolean;
  stats: Stats;
}

export type BoxTotals = (gameId: string, teamId: string) => readonly PositionTotal[];

export function indexTotals(totals: readonly PositionTotal[]): BoxTotals {
  const index = groupBy(totals, ({ gameId, teamId }) => gameId + teamId);
  return (gameId, teamId) => index.get(gameId + teamId) ?? [];
}

export interface DefenseRank {
  teamId: string;
  rank: number;
  avgAllowed: number;
  games: number;
}

/** Rank 1 allows the least. A team with no box score against it has no rank. */
export function rankDefenses(
  schedule: Schedule,
  totalsOf: BoxTotals,
  { season, position, market }: { season: number; position: Position; market: Market },
): DefenseRank[] {
  const gained = (box: readonly PositionTotal[]) => {
    const total = box.find((row) => row.position === position);
    if (total) return statValue(market, total.stats) ?? [];
    return box.some(({ published }) => published) ? 0 : [];
  };
  return TEAMS[schedule.sport]
    .flatMap((team) => {
      const allowed = schedule
        .resultsOf(team.id)
        .filter((game) => game.season === season)
        .flatMap((game) => gained(totalsOf(game.id, opponentOf(game, team.id))));
      const avgAllowed = mean(allowed);
      return avgAllowed === null ? [] : [{ team, avgAllowed, games: allowed.length }];
    })
    .sort((a, b) => a.avgAllowed - b.avgAllowed || compareNames(a.team.name, b.team.name))
    .map(({ team, ...figures }, index) => ({ teamId: team.id, rank: index + 1, ...figures }));
}
