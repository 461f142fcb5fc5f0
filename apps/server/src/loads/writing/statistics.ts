import { sql } from 'drizzle-orm';
import type { Tx } from '../../database/database.ts';

/** A tenth of the usual sample tells the planner enough of these keys. */
export async function refreshStatistics(tx: Tx): Promise<void> {
  await tx.execute(sql`set local default_statistics_target = 10`);
  await tx.execute(sql`analyze (skip_locked)
    games, players, appearances (player_id, game_id, team_id, played), listings, odds_names,
    odds_boards (game_id, market, alternate, book, updated_at),
    source_games, source_sets (team_id, slot, kind, sport, waiting)`);
}
