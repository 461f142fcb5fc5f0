import { remember } from '../collections.ts';
import { opponentOf, type Game } from '../league/game.ts';
import type { Market } from '../markets.ts';
import { standingBoards, WHOLE_GAME, type Board } from './boards.ts';

/** One book's prices on one line. In a spread or moneyline, `under` is the other team's price. */
export interface Quote {
  book: string;
  alternate: boolean;
  updatedAt: number;
  line: number;
  over: number | null;
  under: number | null;
}

/** By subject id, then by market. */
export type GameQuotes = Map<string, Map<Market, Quote[]>>;

export type QuotedGame = Pick<Game, 'homeId' | 'awayId' | 'startAt'>;

/** What stands on a game at a moment. Its total is listed under both teams. */
export function standingQuotes(game: QuotedGame, boards: readonly Board[], at: number): GameQuotes {
  const bySubject: GameQuotes = new Map();
  for (const board of standingBoards(boards, game.startAt, at)) {
    const { book, market, alternate, updatedAt } = board;
    for (const [listedAs, lines] of board.lines) {
      const rival =
        market === 'spread' || market === 'moneyline'
          ? board.lines.get(opponentOf(game, listedAs))
          : undefined;
      for (const subjectId of listedAs === WHOLE_GAME ? [game.homeId, game.awayId] : [listedAs]) {
        const markets = remember(bySubject, subjectId, () => new Map<Market, Quote[]>());
        const quotes = remember(markets, market, (): Quote[] => []);
        for (const [line, over, ownUnder] of lines) {
          const under = rival?.find(([other]) => other === -line)?.[1] ?? ownUnder;
          quotes.push({ book, alternate, updatedAt, line, over, under });
        }
      }
    }
  }
  return bySubject;
}

export function quotesOn(quotes: GameQuotes | undefined, subjectId: string, market: Market) {
  return quotes?.get(subjectId)?.get(market) ?? [];
}
