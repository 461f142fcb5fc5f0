import { groupBy } from '@overline/core/collections';
import type { Game } from '@overline/core/league/game';
import { lastMainLines } from '@overline/core/odds/main-line';
import { and, not } from 'drizzle-orm';
import { games } from '../../database/schema/league.ts';
import { sourceGames } from '../../database/schema/loads.ts';
import { oddsBoards } from '../../database/schema/odds.ts';
import { movedAway } from '../merge.ts';
import { among, replaceRows } from './bulk.ts';
import { dropPhantoms } from './drop-phantoms.ts';
import type { Meant } from './place-boards.ts';
import { resolveGame } from './resolve-game.ts';
import { isSame } from './tally.ts';
import type { Write } from './write.ts';

/** Where no closing line was loaded, the books' last main line stands in. */
async function withBookLines({ tx }: Write, resolved: readonly Game[]): Promise<Game[]> {
  const lacking = resolved.filter(({ homeSpread, total }) => homeSpread === null || total === null);
  const rows = await tx
    .select()
    .from(oddsBoards)
    .where(
      and(
        among(
          oddsBoards.gameId,
          lacking.map(({ id }) => id),
        ),
        among(oddsBoards.market, ['spread', 'total']),
        not(oddsBoards.alternate),
      ),
    );
  const boards = rows.map((row) => ({ ...row, lines: new Map(Object.entries(row.lines)) }));
  const byGame = groupBy(boards, ({ gameId }) => gameId);
  return resolved.map((game) => {
    const last = lastMainLines(game, byGame.get(game.id) ?? []);
    return {
      ...game,
      homeSpread: game.homeSpread ?? last.homeSpread,
      total: game.total ?? last.total,
    };
  });
}

/** Writes these games again from their sources. `turned` are new or gone, or have a new ending. */
export async function deriveGames(write: Write, ids: ReadonlySet<string>, phantoms: Meant) {
  if (!ids.size) return { changed: [], turned: [] };
  const { tx, loadedAt } = write;
  const gone = await dropPhantoms(write, phantoms);
  const sources = await tx.select().from(sourceGames).where(among(sourceGames.gameId, ids));
  const stored = await tx.select().from(games).where(among(games.id, ids));
  const held = new Map(stored.map((game) => [game.id, game]));
  const resolved = [...groupBy(sources, ({ gameId }) => gameId)]
    .filter(([id]) => held.has(id) || !phantoms.has(id))
    .map(([id, own]) =>
      resolveGame(id, phantoms.has(id) ? own.map(movedAway) : own, held.get(id), loadedAt),
    );
  const changed = (await withBookLines(write, resolved)).filter(
    (game) => !isSame(held.get(game.id), game),
  );
  await replaceRows(tx, games, ['id'], changed);
  const turned = changed.filter(({ id, ending }) => held.get(id)?.ending !== ending);
  return { changed: [...changed, ...gone], turned: [...turned, ...gone] };
}
