import type { Market } from '../markets.ts';
import { lowerMedian } from '../numbers.ts';
import type { Board } from './boards.ts';
import { impliedChance } from './prices.ts';
import { quotesOn, standingQuotes, type Quote, type QuotedGame } from './quotes.ts';

/** Distances closer than this are a tie that floating point has blurred. */
const TIE = 1e-9;

function distanceFromEven({ over, under }: Quote): number {
  const distance = (odds: number | null) => Math.abs(impliedChance(odds ?? 0) - 0.5);
  return (distance(over ?? under) + distance(under ?? over)) / 2;
}

function isMoreEven(quote: Quote, than: Quote): boolean {
  const gap = distanceFromEven(quote) - distanceFromEven(than);
  return Math.abs(gap) < TIE ? quote.line < than.line : gap < 0;
}

/** The lower median of each book's most even line, alternate keys aside. */
export function mainLine(quotes: readonly Quote[]): number | null {
  const evenest = new Map<string, Quote>();
  for (const quote of quotes) {
    if (quote.alternate) continue;
    const held = evenest.get(quote.book);
    if (!held || isMoreEven(quote, held)) evenest.set(quote.book, quote);
  }
  return lowerMedian([...evenest.values()].map(({ line }) => line));
}

export interface LineMove {
  at: number;
  line: number;
}

/** Books in one file update seconds apart. Updates this close are read as one. */
const ONE_SWEEP = 10 * 60_000;

/** The main line when it opened and each time it changed, up to a moment or the game's start. */
export function lineMovement(
  game: QuotedGame,
  boards: readonly Board[],
  { subjectId, market, at }: { subjectId: string; market: Market; at: number },
): LineMove[] {
  const until = Math.min(at, game.startAt);
  const own = boards.filter(
    (board) => board.market === market && !board.alternate && board.updatedAt <= until,
  );
  const updates = own.map(({ updatedAt }) => updatedAt).sort((a, b) => a - b);
  const moves: LineMove[] = [];
  for (const [index, moment] of updates.entries()) {
    if ((updates[index + 1] ?? Infinity) - moment < ONE_SWEEP) continue;
    const line = mainLine(quotesOn(standingQuotes(game, own, moment), subjectId, market));
    if (line !== null && line !== moves.at(-1)?.line) moves.push({ at: moment, line });
  }
  return moves;
}

/** The last main spread and total before the start, for a game with no closing line loaded. */
export function lastMainLines(game: QuotedGame, boards: readonly Board[]) {
  const last = (market: Market) =>
    lineMovement(game, boards, { subjectId: game.homeId, market, at: game.startAt }).at(-1)?.line ??
    null;
  return { homeSpread: last('spread'), total: last('total') };
}
