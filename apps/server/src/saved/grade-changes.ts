import type { Outcome } from '@overline/core/markets';
import type { Grade } from '@overline/core/settlement/grade';
import { givesWay } from '@overline/core/settlement/regrade';
import type { Sport } from '@overline/core/sports';
import { isoMoment } from '@overline/core/time';
import { inArray, sql } from 'drizzle-orm';
import type { Tx } from '../database/database.ts';
import { savedPicks } from '../database/schema/saved.ts';
import { readGrader } from '../league/read-grades.ts';
import type { Snapshot } from '../league/snapshots.ts';

/** A new grade for all the saved picks that have this outcome and hold that grade. */
interface GradeChange extends Outcome, Grade {
  name: string;
  heldState: Grade['state'];
  heldReason: Grade['voidReason'];
}

/** Grades each outcome saved on these games once, however many accounts saved it. */
export async function readGradeChanges(
  snapshot: Snapshot,
  sport: Sport,
  gameIds: string[],
): Promise<GradeChange[]> {
  const { gameId, subjectId, market, side, line, state, actual, voidReason } = savedPicks;
  const outcomes = await snapshot.tx
    .selectDistinct({ gameId, subjectId, market, side, line, state, actual, voidReason })
    .from(savedPicks)
    .where(inArray(gameId, gameIds));
  const league = await snapshot.league(sport);
  const gradeOf = await readGrader(snapshot, league, outcomes);
  return outcomes.flatMap((held) => {
    const fresh = gradeOf(held);
    if (!givesWay(held, fresh)) return [];
    const name = league.subjectName(held.subjectId);
    return { ...held, ...fresh, name, heldState: held.state, heldReason: held.voidReason };
  });
}

/**
 * Stores the grades, a notice for each change of state, and its deliveries, in one statement.
 * Returns how many saved picks changed state.
 */
export async function writeGradeChanges(
  tx: Tx,
  changes: readonly GradeChange[],
  at: number,
): Promise<number> {
  if (!changes.length) return 0;
  const { rows } = await tx.execute<{ count: number }>(sql`
    with graded as (
      update saved_picks s set state = c.state, actual = c.actual, void_reason = c."voidReason"
      from json_to_recordset(${JSON.stringify(changes)}) c(
        "gameId" text, "subjectId" text, market text, side text, line float8, name text,
        state text, actual float8, "voidReason" text, "heldState" text, "heldReason" text)
      where (s.game_id, s.subject_id, s.market, s.side, s.line, s.state)
          = (c."gameId", c."subjectId", c.market, c.side, c.line, c."heldState")
        and s.void_reason is not distinct from c."heldReason"
      returning s.id, s.user_id, c.name, s.state, s.actual, s.void_reason,
        s.state <> c."heldState" as moved
    ), noticed as (
      insert into notices (saved_pick_id, user_id, name, state, actual, void_reason, created_at)
      select id, user_id, name, state, actual, void_reason, ${isoMoment(at)} from graded
      where moved and (select notify_results from users where users.id = user_id)
      returning id, user_id
    ), queued as (
      insert into deliveries (notice_id, token_hash)
      select id, token_hash from noticed join sessions using (user_id) where push_token is not null
      for key share of sessions -- Passes over a session that signs out meanwhile.
    )
    select count(*)::int from graded where moved`);
  return rows[0]?.count ?? 0;
}
