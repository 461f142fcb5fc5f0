import { and, eq, or } from 'drizzle-orm';
import { sourceGames } from '../../database/schema/loads.ts';
import { mergeGame } from '../merge.ts';
import type { GameRecord } from '../records.ts';
import { among, replaceRows } from './bulk.ts';
import { differs } from './tally.ts';
import type { Write } from './write.ts';

function merged(held: GameRecord | undefined, loaded: GameRecord): GameRecord {
  const wasMovedAway = held?.source === 'schedule' && !held.publisherId;
  if (!held || wasMovedAway) return loaded;
  const facts = mergeGame(held.facts, loaded.facts);
  // A schedule saved before the game says nothing of its result.
  const isStale =
    held.source === 'schedule' && held.facts.state === 'final' && facts.state === 'open';
  return { ...loaded, facts: isStale ? { ...facts, state: 'final' } : facts };
}

/** The games that the schedule now has on another day. Picks may refer to them, so they stay. */
function leftBehind(held: readonly GameRecord[], loaded: readonly GameRecord[]): GameRecord[] {
  const listed = new Set(loaded.map(({ gameId }) => gameId));
  return held
    .filter(({ gameId }) => !listed.has(gameId))
    .map((row) => ({
      ...row,
      publisherId: null,
      week: null,
      facts: { ...row.facts, state: 'postponed' },
    }));
}

/** Keeps what a file says of games. Returns the changed rows, and those whose week changed. */
export async function storeGames({ tx, tally }: Write, loaded: readonly GameRecord[]) {
  const source = loaded[0]?.source;
  if (!source) return { changed: [], rescheduled: [] };
  const sameGame = or(
    among(
      sourceGames.gameId,
      loaded.map(({ gameId }) => gameId),
    ),
    among(
      sourceGames.publisherId,
      loaded.flatMap(({ publisherId }) => publisherId ?? []),
    ),
  );
  const held = await tx
    .select()
    .from(sourceGames)
    .where(and(eq(sourceGames.source, source), sameGame));
  const byId = new Map(held.map((row) => [row.gameId, row]));
  const changed = [
    ...loaded.map((record) => merged(byId.get(record.gameId), record)),
    ...leftBehind(held, loaded),
  ].filter((row) => differs(tally, byId.get(row.gameId), row));
  await replaceRows(tx, sourceGames, ['gameId', 'source'], changed);
  const rescheduled = changed.filter((row) => row.week !== (byId.get(row.gameId)?.week ?? null));
  return { changed, rescheduled };
}
