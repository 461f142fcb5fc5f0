import type { Offer, PricedPlayer } from '@overline/core/api/common';
import { groupBy } from '@overline/core/collections';
import { gameState, type Game } from '@overline/core/league/game';
import type { League } from '@overline/core/league/league';
import type { Player } from '@overline/core/league/player';
import { MARKET_KEYS, MARKETS, marketsFor } from '@overline/core/markets';
import { marketChance, pricesAt } from '@overline/core/odds/best-odds';
import type { Board } from '@overline/core/odds/boards';
import { lineMovement, mainLine } from '@overline/core/odds/main-line';
import { quotesOn, standingQuotes, type GameQuotes } from '@overline/core/odds/quotes';
import { isoMoment } from '@overline/core/time';
import { playerRef } from './refs.ts';

/** All that is on offer for a player or team. Nothing is, once the game has started. */
export function offersOn(game: Game, subjectId: string, boards: Board[], at: number): Offer[] {
  if (gameState(game, at) !== 'scheduled') return [];
  const standing = standingQuotes(game, boards, at);
  return MARKET_KEYS.flatMap((market): Offer[] => {
    const quotes = quotesOn(standing, subjectId, market);
    if (!quotes.length) return [];
    const lines = [...groupBy(quotes, ({ line }) => line)]
      .sort(([a], [b]) => a - b)
      .flatMap(([line, onLine]) =>
        MARKETS[market].sides.map((side) => ({
          line,
          side,
          prices: pricesAt(onLine, side, line).map(({ book, odds }) => ({ book, odds })),
          marketChance: marketChance(onLine, side, line),
        })),
      )
      .filter(({ prices }) => prices.length);
    const movement = lineMovement(game, boards, { subjectId, market, at });
    return [
      {
        market,
        mainLine: mainLine(quotes),
        oddsUpdatedAt: isoMoment(Math.max(...quotes.map(({ updatedAt }) => updatedAt))),
        lines,
        movement: movement.map((move) => ({ at: isoMoment(move.at), line: move.line })),
      },
    ];
  });
}

export function pricedPlayer(league: League, player: Player, quotes?: GameQuotes): PricedPlayer {
  const lines = marketsFor(player.sport, player.position).flatMap((market) => {
    const line = mainLine(quotesOn(quotes, player.id, market));
    return line === null ? [] : [{ market, line }];
  });
  return { ...playerRef(league, player), lines };
}
