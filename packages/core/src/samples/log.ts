import { opponentOf, venueOf, type Game, type Venue } from '../league/game.ts';
import type { Appearance } from '../league/player.ts';
import type { Schedule } from '../league/schedule.ts';
import { isTeamMarket, MARKETS, type Market, type Stats } from '../markets.ts';

/** One past game as a player or a team had it. A log lists them newest first. */
export interface LogEntry {
  gameId: string;
  day: string;
  season: number;
  teamId: string;
  opponentId: string;
  venue: Venue;
  teamScore: number | null;
  opponentScore: number | null;
  usage: number | null;
  stats: Stats;
}

export function logEntry(game: Game, teamId: string, row?: Appearance): LogEntry {
  const home = game.homeId === teamId;
  return {
    gameId: game.id,
    day: game.day,
    season: game.season,
    teamId,
    opponentId: opponentOf(game, teamId),
    venue: venueOf(game, teamId),
    teamScore: home ? game.homeScore : game.awayScore,
    opponentScore: home ? game.awayScore : game.homeScore,
    usage: row?.usage ?? null,
    stats: row?.stats ?? {},
  };
}

export function teamLog(schedule: Schedule, teamId: string, limit: number): LogEntry[] {
  return schedule
    .resultsOf(teamId)
    .slice(0, limit)
    .map((game) => logEntry(game, teamId));
}

/** The games he played whose results count, from his rows newest first. */
export function playerLog(schedule: Schedule, rows: readonly Appearance[]): LogEntry[] {
  const log: LogEntry[] = [];
  for (const row of rows) {
    const game = schedule.result(row.gameId);
    if (game && row.played) log.push(logEntry(game, row.teamId, row));
  }
  return log;
}

/** The sum of a player market's parts, or null where one is unknown. */
export function statValue(market: Market, stats: Stats): number | null {
  let value = 0;
  for (const part of MARKETS[market].parts) {
    const known = stats[part];
    if (known === undefined) return null;
    value += known;
  }
  return value;
}

/** What a market measures in a game: stats, both teams' points, or the team's margin. */
export function marketValue(market: Market, entry: LogEntry): number | null {
  if (!isTeamMarket(market)) return statValue(market, entry.stats);
  const { teamScore, opponentScore } = entry;
  if (teamScore === null || opponentScore === null) return null;
  return market === 'total' ? teamScore + opponentScore : teamScore - opponentScore;
}
