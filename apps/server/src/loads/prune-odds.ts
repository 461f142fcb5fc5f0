import { SPORTS } from '@overline/core/sports';
import { DAY, isoMoment } from '@overline/core/time';
import { sql } from 'drizzle-orm';
import { raiseVersion } from '../database/data-version.ts';
import type { Database } from '../database/database.ts';
import { takeTurn } from './writing/lock.ts';

const KEPT_FOR = 30 * DAY;

/** Of games started by `at`, drops odds loaded long ago, but for each book's last before the start. */
export async function pruneOdds(database: Database, at: number): Promise<void> {
  for (const sport of SPORTS) {
    await database.transaction(async (tx) => {
      await takeTurn(tx);
      const { rowCount } = await tx.execute(sql`
        delete from odds_boards b using games g
        where g.id = b.game_id and g.sport = ${sport} and g.start_at < ${isoMoment(at)}
          and b.loaded_at < ${isoMoment(Date.now() - KEPT_FOR)}
          and (b.updated_at > g.start_at or exists (
            select from odds_boards newer
            where (newer.game_id, newer.market, newer.alternate, newer.book)
                = (b.game_id, b.market, b.alternate, b.book)
              and newer.updated_at > b.updated_at and newer.updated_at <= g.start_at))`);
      if (rowCount) await raiseVersion(tx, sport, 'odds');
    });
  }
}
