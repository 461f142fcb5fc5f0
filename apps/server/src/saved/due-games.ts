import { endsAt } from '@overline/core/league/game';
import { WAIT_FOR_DATA } from '@overline/core/settlement/grade';
import type { Sport } from '@overline/core/sports';
import { and, count, desc, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../database/database.ts';
import { savedPicks } from '../database/schema/saved.ts';
import type { Snapshot } from '../league/snapshots.ts';

/** A batch closes once it holds this many saved picks. A game is never split. */
const BATCH_PICKS = 5000;

interface SavedGame {
  id: string;
  picks: number;
}

/** Every game that a pick is saved on, the latest first. */
export function readSavedGames(db: Db, sport: Sport, where?: SQL): Promise<SavedGame[]> {
  return db
    .select({ id: savedPicks.gameId, picks: count() })
    .from(savedPicks)
    .where(and(eq(savedPicks.sport, sport), where))
    .groupBy(savedPicks.gameId)
    .orderBy(desc(savedPicks.gameId));
}

/** The games whose pending picks can settle with no new load. */
export async function readDueGames(snapshot: Snapshot, sport: Sport): Promise<SavedGame[]> {
  const waiting = await readSavedGames(snapshot.tx, sport, eq(savedPicks.state, 'pending'));
  if (!waiting.length) return [];
  const { schedule } = await snapshot.league(sport);
  return waiting.filter(({ id }) => {
    const game = schedule.knownGame(id);
    return Math.min(endsAt(game), game.startAt + WAIT_FOR_DATA) <= snapshot.at;
  });
}

export function* inBatches(games: readonly SavedGame[]): Generator<string[]> {
  let batch: string[] = [];
  let size = 0;
  for (const { id, picks } of games) {
    batch.push(id);
    size += picks;
    if (size < BATCH_PICKS) continue;
    yield batch;
    batch = [];
    size = 0;
  }
  if (batch.length) yield batch;
}
