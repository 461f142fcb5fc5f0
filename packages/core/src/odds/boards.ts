import { firstOfEach, groupBy } from '../collections.ts';
import type { Market } from '../markets.ts';
import { HOUR } from '../time.ts';

/** A line with its American prices. Side `yes` stands in the place of the over. */
export type PricedLine = [line: number, over: number | null, under: number | null];

/** The subject that a game's total is listed under. */
export const WHOLE_GAME = 'game';

/** All that one book offered on one game under one market key, at one update. */
export interface Board {
  book: string;
  market: Market;
  alternate: boolean;
  updatedAt: number;
  /** By player id, team id or `WHOLE_GAME`. A line that is missing has been withdrawn. */
  lines: ReadonlyMap<string, readonly PricedLine[]>;
}

export const QUOTE_LIFE = 48 * HOUR;
const LAG_BEHIND_OTHER_BOOKS = 24 * HOUR;

/** Of one game's boards, each book's newest at that moment, unless it is stale or in play. */
export function standingBoards(boards: readonly Board[], startAt: number, at: number): Board[] {
  const fresh = boards
    .filter(({ updatedAt }) => updatedAt <= Math.min(at, startAt) && updatedAt >= at - QUOTE_LIFE)
    .sort((a, b) => b.updatedAt - a.updatedAt);
  const byKey = groupBy(fresh, ({ market, alternate }) => `${market} ${alternate}`);
  return [...byKey.values()].flatMap((rivals) => {
    const oldest = (rivals[0]?.updatedAt ?? at) - LAG_BEHIND_OTHER_BOOKS;
    return firstOfEach(rivals, ({ book }) => book).filter(({ updatedAt }) => updatedAt >= oldest);
  });
}

/** One entry for each line, the lowest first. Where an outcome is listed twice, the higher price stands. */
export function mergeLines(lines: readonly PricedLine[]): PricedLine[] {
  const higher = (a: number | null, b: number | null) => (a === null || (b ?? a) > a ? b : a);
  const merged = new Map<number, PricedLine>();
  for (const [line, over, under] of lines) {
    const [, heldOver = null, heldUnder = null] = merged.get(line) ?? [];
    merged.set(line, [line, higher(heldOver, over), higher(heldUnder, under)]);
  }
  return [...merged.values()].sort(([a], [b]) => a - b);
}
