import { firstOfEach, groupBy } from '@overline/core/collections';
import { and, between, eq, ne, or } from 'drizzle-orm';
import { sourceGames } from '../../database/schema/loads.ts';
import { oddsBoards, oddsNames } from '../../database/schema/odds.ts';
import { idsAround, meantGame } from '../matching/quoted-game.ts';
import { boardId, type BoardRecord } from '../records.ts';
import { among, sameAs } from './bulk.ts';
import { BOARD_KEY, storeBoards, withOneSpelling, type PlacedBoard } from './store-boards.ts';
import { emptyTally } from './tally.ts';
import type { Write } from './write.ts';

/** From the id that an odds file gives a game to the id of the game that it means. */
export type Meant = ReadonlyMap<string, string>;

/** What odds files say of these games, or of the same teams on the days around them. */
async function readQuoted({ tx, sport }: Write, touched: ReadonlySet<string>) {
  // Ids sort by day, so the first and the last bound them all.
  const ids = [...touched].sort();
  const edges = [...ids.slice(0, 1), ...ids.slice(-1)].flatMap((id) => idsAround(sport, id));
  const [first, last] = [edges[0], edges.at(-1)];
  if (!first || !last) return [];
  const rows = await tx
    .select()
    .from(sourceGames)
    .where(and(between(sourceGames.gameId, first, last), eq(sourceGames.source, 'odds')));
  return rows.filter(({ gameId }) => idsAround(sport, gameId).some((id) => touched.has(id)));
}

async function readMeant(write: Write, touched: ReadonlySet<string>): Promise<Meant> {
  const { tx, sport } = write;
  const quoted = await readQuoted(write, touched);
  if (!quoted.length) return new Map();
  const near = quoted.flatMap(({ gameId }) => idsAround(sport, gameId));
  const others = await tx
    .select()
    .from(sourceGames)
    .where(and(among(sourceGames.gameId, near), ne(sourceGames.source, 'odds')));
  const byGame = groupBy(others, ({ gameId }) => gameId);
  return new Map(
    quoted.map((row) => {
      const around = idsAround(sport, row.gameId).flatMap((id) => byGame.get(id) ?? []);
      return [row.gameId, meantGame(row, around)];
    }),
  );
}

function placed(board: BoardRecord & Partial<PlacedBoard>, meant: Meant): PlacedBoard {
  const quotedAs = board.quotedAs ?? board.gameId;
  const gameId = meant.get(quotedAs) ?? board.gameId;
  return { ...board, gameId, quotedAs: gameId === quotedAs ? null : quotedAs };
}

/** Moves the boards that belong to another game now. Returns every board of both games. */
async function moveStored(write: Write, meant: Meant, phantoms: Meant) {
  const { tx } = write;
  const inDoubt = or(
    among(oddsBoards.gameId, phantoms.keys()),
    among(oddsBoards.quotedAs, meant.keys()),
  );
  const stored = meant.size ? await tx.select().from(oddsBoards).where(inDoubt) : [];
  const astray = stored.filter((board) => placed(board, meant).gameId !== board.gameId);
  const vacated = new Set(astray.map(({ gameId }) => gameId));
  if (!astray.length) return { vacated, boards: [] };
  await tx.delete(oddsBoards).where(sameAs(oddsBoards, BOARD_KEY, astray));
  await tx.delete(oddsNames).where(among(oddsNames.gameId, vacated));
  const moved = firstOfEach(
    astray.map((board) => placed(board, meant)),
    boardId,
  );
  await storeBoards({ ...write, tally: emptyTally() }, moved);
  const staying = await tx.select().from(oddsBoards).where(among(oddsBoards.gameId, vacated));
  return { vacated, boards: [...moved, ...staying] };
}

/**
 * Puts a file's boards, and stored ones near the games that it changed, under the games they mean.
 * A phantom is a game that exists only as an odds file's wrong day for another.
 */
export async function placeBoards(
  write: Write,
  loaded: readonly BoardRecord[],
  changedGames: readonly { gameId: string }[],
) {
  const idsOf = (rows: readonly { gameId: string }[]) => rows.map(({ gameId }) => gameId);
  const meant = await readMeant(write, new Set(idsOf([...changedGames, ...loaded])));
  const phantoms = new Map([...meant].filter(([quoted, real]) => quoted !== real));
  const moved = await moveStored(write, meant, phantoms);
  const arriving = await withOneSpelling(
    write,
    loaded.map((board) => placed(board, meant)),
  );
  const stored = await storeBoards(write, firstOfEach(arriving, boardId));
  const boards = [...moved.boards, ...stored];
  const gameIds = new Set([
    ...idsOf([...changedGames, ...boards]),
    ...moved.vacated,
    ...meant.keys(),
  ]);
  return { boards, phantoms, gameIds };
}
