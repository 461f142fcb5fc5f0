import { compareKeys, firstOfEach } from '../collections.ts';
import type { Side } from '../markets.ts';
import { median } from '../numbers.ts';
import { impliedChance } from './prices.ts';
import type { Quote } from './quotes.ts';

export interface Price {
  book: string;
  odds: number;
  updatedAt: number;
}

function offered(quotes: readonly Quote[], side: Side, line: number): Price[] {
  const prices: Price[] = [];
  for (const quote of quotes) {
    if (quote.line !== line) continue;
    const odds = side === 'under' ? quote.under : quote.over;
    if (odds !== null) prices.push({ book: quote.book, odds, updatedAt: quote.updatedAt });
  }
  return prices;
}

const bestFirst = (a: Price, b: Price) => b.odds - a.odds || compareKeys(a.book, b.book);

/** Each book's highest price on a side of a line, alternate keys included, the best first. */
export function pricesAt(quotes: readonly Quote[], side: Side, line: number): Price[] {
  return firstOfEach(offered(quotes, side, line).sort(bestFirst), ({ book }) => book);
}

export function bestPrice(quotes: readonly Quote[], side: Side, line: number): Price | undefined {
  let best: Price | undefined;
  for (const price of offered(quotes, side, line)) {
    if (!best || bestFirst(price, best) < 0) best = price;
  }
  return best;
}

/** The median of the books' chances without their margins. Null where none quotes both sides. */
export function marketChance(quotes: readonly Quote[], side: Side, line: number): number | null {
  const opposing = pricesAt(quotes, side === 'under' ? 'over' : 'under', line);
  return median(
    pricesAt(quotes, side, line).flatMap(({ book, odds }) => {
      const other = opposing.find((price) => price.book === book);
      return other ? impliedChance(odds) / (impliedChance(odds) + impliedChance(other.odds)) : [];
    }),
  );
}
