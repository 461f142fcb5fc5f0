import { firstOfEach } from '@overline/core/collections';
import type { League } from '@overline/core/league/league';
import type { Outcome } from '@overline/core/markets';
import { grade, type Grade } from '@overline/core/settlement/grade';
import { sql } from 'drizzle-orm';
import { knownStats, marketStats, type StatColumns } from './read-logs.ts';
import type { Snapshot } from './snapshots.ts';

type Row = { playerId: string; gameId: string; played: boolean } & StatColumns;

const rowKey = ({ playerId, gameId }: Pick<Row, 'playerId' | 'gameId'>) => `${playerId} ${gameId}`;

/** Reads, in one query, what it takes to grade these outcomes, and returns the grader. */
export async function readGrader(
  { tx, at }: Snapshot,
  league: League,
  outcomes: readonly Outcome[],
): Promise<(outcome: Outcome) => Grade> {
  const { schedule, availability } = league;
  const stats = marketStats(schedule.sport);
  const wanted = firstOfEach(
    outcomes.flatMap(({ subjectId, gameId }) => {
      const playerId = league.player(subjectId)?.id;
      return playerId && schedule.result(gameId) ? [{ playerId, gameId }] : [];
    }),
    rowKey,
  );
  const query = sql`
    select w.*, played, ${sql.raw(stats.join(', '))}
    from json_to_recordset(${JSON.stringify(wanted)}) w("playerId" text, "gameId" text)
    join appearances on player_id = w."playerId" and game_id = w."gameId"`;
  const rows = wanted.length ? (await tx.execute<Row>(query)).rows : [];
  const byKey = new Map(rows.map((row) => [rowKey(row), row]));

  return (outcome) => {
    const game = schedule.knownGame(outcome.gameId);
    const playerId = league.subjectId(outcome.subjectId);
    const found = byKey.get(rowKey({ playerId, gameId: game.id }));
    const row = found && { played: found.played, stats: knownStats(found, stats) };
    return grade(outcome, { game, row, listedOut: availability.isAbsent(playerId, game) }, at);
  };
}
