import { indexTotals, type BoxTotals, type PositionTotal } from '@overline/core/league/defense';
import type { Game } from '@overline/core/league/game';
import { STATS } from '@overline/core/markets';
import { sql } from 'drizzle-orm';
import type { Db } from '../database/database.ts';
import { knownStats, type StatColumns } from './read-logs.ts';

/** What each team's players gained, by position, in each of these games. */
export async function readTotals(db: Db, games: readonly Game[]): Promise<BoxTotals> {
  const { rows } = await db.execute<Omit<PositionTotal, 'stats'> & StatColumns>(sql`
    select game_id as "gameId", team_id as "teamId", coalesce(a.position, p.position) as position,
      bool_or(published) as published,
      ${sql.raw(STATS.map((stat) => `sum(${stat})::int as ${stat}`).join(', '))}
    from appearances a join players p on p.id = a.player_id
    where played and game_id = any(${sql.param(games.map(({ id }) => id))})
    group by 1, 2, 3`);
  return indexTotals(
    rows.map((row) => {
      const { gameId, teamId, position, published } = row;
      return { gameId, teamId, position, published, stats: knownStats(row, STATS) };
    }),
  );
}
