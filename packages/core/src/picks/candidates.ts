import type { Game } from '../league/game.ts';
import type { League } from '../league/league.ts';
import { MARKETS, type Outcome } from '../markets.ts';
import { bestPrice, type Price } from '../odds/best-odds.ts';
import { mainLine } from '../odds/main-line.ts';
import type { GameQuotes, Quote } from '../odds/quotes.ts';
import type { LogEntry } from '../samples/log.ts';
import { eligibleGames, historyOf, type History } from '../samples/sample.ts';

/** One side of a main line, with its best price and the history to hold against it. */
export interface Candidate extends Outcome {
  game: Game;
  name: string;
  price: Price;
  quotes: readonly Quote[];
  history: History;
}

/** Each side of each main line on a game, leaving out players who are ruled out of it. */
export function candidatesOn(
  league: League,
  game: Game,
  gameQuotes: GameQuotes,
  logOf: (subjectId: string) => readonly LogEntry[],
): Candidate[] {
  const candidates: Candidate[] = [];
  const gameId = game.id;
  for (const [subjectId, markets] of gameQuotes) {
    if (league.availability.isRuledOut(subjectId, game)) continue;
    const name = league.subjectName(subjectId);
    const log = logOf(subjectId);
    for (const [market, quotes] of markets) {
      const line = mainLine(quotes);
      if (line === null) continue;
      const history = historyOf(eligibleGames(log, market), game.season);
      for (const side of MARKETS[market].sides) {
        const price = bestPrice(quotes, side, line);
        if (!price) continue;
        candidates.push({
          gameId,
          subjectId,
          market,
          side,
          line,
          game,
          name,
          price,
          quotes,
          history,
        });
      }
    }
  }
  return candidates;
}
