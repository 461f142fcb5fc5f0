import { groupBy } from '@overline/core/collections';
import type { Appearance } from '@overline/core/league/player';
import type { Schedule } from '@overline/core/league/schedule';
import { MARKETS, playerMarkets, type Stat, type Stats } from '@overline/core/markets';
import { playerLog, type LogEntry } from '@overline/core/samples/log';
import type { Sport } from '@overline/core/sports';
import { sql } from 'drizzle-orm';
import type { Db } from '../database/database.ts';
import { resultCounts } from './read-league.ts';

/** The most games in a player's or team's log: over two basketball seasons, or twelve of football. */
export const LOG_LIMIT = 220;

export type StatColumns = Partial<Record<Stat, number | null>>;

export function knownStats(row: StatColumns, wanted: readonly Stat[]): Stats {
  const stats: Stats = {};
  for (const stat of wanted) {
    const value = row[stat];
    if (value != null) stats[stat] = value;
  }
  return stats;
}

/** The stats that a sport's markets are made of. */
export function marketStats(sport: Sport): Stat[] {
  return [...new Set(playerMarkets(sport).flatMap((market) => MARKETS[market].parts))];
}

export type LogRow = Omit<Appearance, 'stats' | 'played'> & StatColumns;

/** The query for each player's last games played, newest first. */
export function logRows(schedule: Schedule, playerIds: readonly string[], limit = LOG_LIMIT) {
  return sql`
    select a.* from unnest(${sql.param([...new Set(playerIds)])}::text[]) wanted(id)
    cross join lateral (
      select player_id as "playerId", game_id as "gameId", team_id as "teamId", usage,
        ${sql.raw(marketStats(schedule.sport).join(', '))}
      from appearances
      where player_id = wanted.id and played and ${resultCounts(schedule)}
      order by game_id desc limit ${limit}
    ) a`;
}

export function toLogs(schedule: Schedule, rows: readonly LogRow[]): Map<string, LogEntry[]> {
  const stats = marketStats(schedule.sport);
  const appearances = rows.map((row): Appearance => {
    const { playerId, gameId, teamId, usage } = row;
    return { playerId, gameId, teamId, usage, played: true, stats: knownStats(row, stats) };
  });
  const byPlayer = groupBy(appearances, ({ playerId }) => playerId);
  return new Map([...byPlayer].map(([id, own]) => [id, playerLog(schedule, own)]));
}

/** By player id. */
export async function readLogs(
  db: Db,
  schedule: Schedule,
  playerIds: readonly string[],
  limit?: number,
): Promise<Map<string, LogEntry[]>> {
  if (!playerIds.length) return new Map();
  return toLogs(schedule, (await db.execute<LogRow>(logRows(schedule, playerIds, limit))).rows);
}
