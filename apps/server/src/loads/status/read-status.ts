import { LIVE_SPAN } from '@overline/core/league/game';
import type { Sport } from '@overline/core/sports';
import { and, desc, eq, isNull, lte, max, or, sql } from 'drizzle-orm';
import type { Db } from '../../database/database.ts';
import { games, listings } from '../../database/schema/league.ts';
import { lastLoads } from '../../database/schema/loads.ts';
import { oddsBoards } from '../../database/schema/odds.ts';

/** Finals, and games long enough under way to have ended, the newest first. */
function readPlayed(db: Db, sport: Sport, at: number) {
  const isOverdue = and(isNull(games.ending), lte(games.startAt, at - LIVE_SPAN));
  return db
    .select({
      game: games,
      hasBox: sql<boolean>`exists (select from appearances where game_id = games.id)`,
      hasUsage: sql<boolean>`exists (select from appearances where game_id = games.id and usage > 0)`,
    })
    .from(games)
    .where(and(eq(games.sport, sport), or(eq(games.ending, 'final'), isOverdue)))
    .orderBy(desc(games.id));
}

/** Every player with his latest team, and whether only typed rows speak of him. */
async function readPlayers(db: Db, sport: Sport) {
  const { rows } = await db.execute<{ name: string; teamId: string | null; typed: boolean }>(sql`
    select p.name, s.typed, coalesce(
      (select team_id from appearances where player_id = p.id order by game_id desc limit 1),
      p.listed_team_id, s.team_id) as "teamId"
    from players p
    join (
      select player_id, bool_and(source = 'sheet') as typed,
        min((select min(id) from json_object_keys(facts -> 'seasons') id)) as team_id
      from source_players where sport = ${sport} group by player_id
    ) s on s.player_id = p.id
    where p.merged_into is null order by p.name`);
  return rows;
}

export async function readSportStatus(db: Db, sport: Sport, at: number) {
  const [odds] = await db
    .select({ updatedAt: max(oddsBoards.updatedAt) })
    .from(oddsBoards)
    .innerJoin(games, eq(games.id, oddsBoards.gameId))
    .where(eq(games.sport, sport));
  const [injuries] = await db
    .select({ day: max(listings.forDay) })
    .from(listings)
    .where(eq(listings.sport, sport));
  const [schedule] = await db
    .select({ day: max(games.day) })
    .from(games)
    .where(eq(games.sport, sport));
  return {
    sport,
    newestOdds: odds?.updatedAt,
    injuriesThrough: injuries?.day,
    scheduleThrough: schedule?.day,
    loads: await db
      .select()
      .from(lastLoads)
      .where(eq(lastLoads.sport, sport))
      .orderBy(lastLoads.kind),
    played: await readPlayed(db, sport, at),
    players: await readPlayers(db, sport),
  };
}

export type SportStatus = Awaited<ReturnType<typeof readSportStatus>>;
