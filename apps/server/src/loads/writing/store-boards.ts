import { oddsBoards } from '../../database/schema/odds.ts';
import { boardId, type BoardRecord } from '../records.ts';
import { copyRows, sameAs } from './bulk.ts';
import { differs } from './tally.ts';
import type { Write } from './write.ts';

export type PlacedBoard = BoardRecord & { quotedAs: string | null };

export const BOARD_KEY = ['gameId', 'market', 'alternate', 'book', 'updatedAt'] as const;

/** Keeps a file's odds. At equal update times the later load wins. Returns the boards that changed. */
export async function storeBoards({ tx, tally, loadedAt }: Write, loaded: readonly PlacedBoard[]) {
  if (!loaded.length) return [];
  const stored = await tx
    .select()
    .from(oddsBoards)
    .where(sameAs(oddsBoards, BOARD_KEY, loaded));
  const held = new Map(stored.map((board) => [boardId(board), board.lines]));
  const changed = loaded.filter((board) => differs(tally, held.get(boardId(board)), board.lines));
  const replaced = changed.filter((board) => held.has(boardId(board)));
  if (replaced.length) await tx.delete(oddsBoards).where(sameAs(oddsBoards, BOARD_KEY, replaced));
  await copyRows(
    tx,
    oddsBoards,
    changed.map((board) => ({ ...board, loadedAt })),
  );
  return changed;
}
