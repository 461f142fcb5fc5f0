import { remember } from '@overline/core/collections';
import { oddsBoards } from '../../database/schema/odds.ts';
import { foldBook, isListedBook } from '../formats/books.ts';
import { boardId, type BoardRecord } from '../records.ts';
import { among, copyRows, sameAs } from './bulk.ts';
import { differs } from './tally.ts';
import type { Write } from './write.ts';

export type PlacedBoard = BoardRecord & { quotedAs: string | null };

export const BOARD_KEY = ['gameId', 'market', 'alternate', 'book', 'updatedAt'] as const;

/** A book that is not listed keeps the spelling that these games already have for it. */
export async function withOneSpelling({ tx }: Write, loaded: readonly PlacedBoard[]) {
  if ([...new Set(loaded.map(({ book }) => book))].every(isListedBook)) return loaded;
  const stored = await tx
    .selectDistinct({ book: oddsBoards.book })
    .from(oddsBoards)
    .where(among(oddsBoards.gameId, new Set(loaded.map(({ gameId }) => gameId))));
  const spellings = new Map(stored.map(({ book }) => [foldBook(book), book]));
  return loaded.map((board) => ({
    ...board,
    book: remember(spellings, foldBook(board.book), () => board.book),
  }));
}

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
