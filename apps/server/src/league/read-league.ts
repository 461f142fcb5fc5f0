import { remember } from '@overline/core/collections';
import { League, RECENT_GAMES, type Participation } from '@overline/core/league/league';
import type { Listing } from '@overline/core/league/player';
import { Schedule } from '@overline/core/league/schedule';
import type { Sport } from '@overline/core/sports';
import { addDays, easternDay } from '@overline/core/time';
import { and, between, desc, eq, gt, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database/database.ts';
import { games, listings, players } from '../database/schema/league.ts';

/** Every listing is read for this many days back; before that, only each player's newest. */
const REPORT_DAYS = 21;
/** A player whom no row has named for longer than this is on no depth chart or injury list. */
const ACTIVE_DAYS = 400;

const countingGames = new WeakMap<Schedule, SQL>();

/** Holds an appearance's `game_id` to the games whose results count. */
export function resultCounts(schedule: Schedule): SQL {
  return remember(countingGames, schedule, () => {
    const ids = schedule.games.map(({ id }) => id);
    const last = ids.reduce((most, id) => (id > most && schedule.result(id) ? id : most), '');
    const open = ids.filter((id) => id < last && !schedule.result(id));
    return sql`game_id <= ${last} and game_id <> all(${sql.param(open)}::text[])`;
  });
}

async function readRecent(db: Db, schedule: Schedule, today: string): Promise<Participation[]> {
  const counts = resultCounts(schedule);
  const activeSince = `${schedule.sport}-${addDays(today, -ACTIVE_DAYS)}`;
  const { rows } = await db.execute<{ [Key in keyof Participation]: Participation[Key] }>(sql`
    select p.id as "playerId", r.game_id as "gameId", r.team_id as "teamId", r.played, r.usage
    from players p
    cross join lateral (
      select game_id, team_id, played, usage from appearances
      where player_id = p.id and ${counts} order by game_id desc limit 1
    ) newest
    cross join lateral (
      select newest.*
      union all (
        select game_id, team_id, played, usage from appearances
        where newest.game_id >= ${activeSince}
          and player_id = p.id and game_id < newest.game_id and played and ${counts}
        order by game_id desc limit ${RECENT_GAMES}
      )
    ) r
    where p.sport = ${schedule.sport}`);
  return rows;
}

function readListings(db: Db, { sport, at }: Schedule, today: string): Promise<Listing[]> {
  const { playerId, source, forDay, reportedAt } = listings;
  const known = and(eq(listings.sport, sport), or(isNull(reportedAt), lte(reportedAt, at)));
  const edge = addDays(today, -REPORT_DAYS);
  const older = db
    .selectDistinctOn([playerId, source])
    .from(listings)
    .where(and(known, between(forDay, addDays(today, -ACTIVE_DAYS), edge)))
    .orderBy(playerId, source, desc(forDay), desc(reportedAt));
  return db
    .select()
    .from(listings)
    .where(and(known, gt(forDay, edge)))
    .unionAll(older);
}

/** `sameVersion` lends its games and players, which do not depend on the moment. */
export async function readLeague(db: Db, sport: Sport, at: number, sameVersion?: League) {
  const schedule = new Schedule(
    sport,
    sameVersion?.schedule.games ?? (await db.select().from(games).where(eq(games.sport, sport))),
    at,
  );
  const today = easternDay(at);
  return new League(schedule, {
    players:
      sameVersion?.players ?? (await db.select().from(players).where(eq(players.sport, sport))),
    recent: await readRecent(db, schedule, today),
    listings: await readListings(db, schedule, today),
  });
}
