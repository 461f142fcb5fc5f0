import { and, eq, or } from 'drizzle-orm';
import { sourceGames } from '../../database/schema/loads.ts';
import { mergeGame, movedAway, stateIn } from '../merge.ts';
import type { GameRecord } from '../records.ts';
import { among, replaceRows } from './bulk.ts';
import { differs } from './tally.ts';
import type { Write } from './write.ts';

const isFinal = ({ facts }: GameRecord) => stateIn(facts) === 'final';

function merged(held: GameRecord | undefined, loaded: GameRecord): GameRecord {
  if (!held || (held.source === 'schedule' && !held.publisherId)) return loaded;
  // A schedule saved before the game never undoes one saved after it.
  const isStale =
    held.source === 'schedule' && isFinal(held) && (stateIn(loaded.facts) ?? 'open') === 'open';
  const facts = isStale ? mergeGame(loaded.facts, held.facts) : mergeGame(held.facts, loaded.facts);
  return { ...loaded, facts };
}

/** A game that a schedule has had on two days is on the later load's, unless it was played on the other. */
function withMoves(held: readonly GameRecord[], loaded: readonly GameRecord[]): GameRecord[] {
  const listed = new Set(loaded.map(({ gameId }) => gameId));
  const elsewhere = new Map(
    held.filter(({ gameId }) => !listed.has(gameId)).map((row) => [row.publisherId, row]),
  );
  return loaded.flatMap((record) => {
    const other = elsewhere.get(record.publisherId);
    if (!other) return [record];
    elsewhere.delete(record.publisherId);
    return isFinal(other) && !isFinal(record) ? [movedAway(record)] : [record, movedAway(other)];
  });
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
  const next = withMoves(
    held,
    loaded.map((record) => merged(byId.get(record.gameId), record)),
  );
  const changed = next.filter((row) => differs(tally, byId.get(row.gameId), row));
  await replaceRows(tx, sourceGames, ['gameId', 'source'], changed);
  const rescheduled = changed.filter((row) => row.week !== (byId.get(row.gameId)?.week ?? null));
  return { changed, rescheduled };
}
