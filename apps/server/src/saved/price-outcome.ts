import { gameState, involves } from '@overline/core/league/game';
import type { League } from '@overline/core/league/league';
import { MARKETS, type Outcome } from '@overline/core/markets';
import { bestPrice, type Price } from '@overline/core/odds/best-odds';
import { ApiError } from '../http/api-error.ts';
import { readMarketQuotes } from '../league/read-quotes.ts';
import type { Snapshot } from '../league/snapshots.ts';

/** The best price that an outcome can be saved at, or the reason why it can't be. */
export async function priceOutcome(
  snapshot: Snapshot,
  league: League,
  outcome: Outcome,
): Promise<Price> {
  const { gameId, subjectId, market, side, line } = outcome;
  const game = league.schedule.game(gameId);
  if (!game) throw new ApiError('not_found', 'There is no such game.');
  if (!league.player(subjectId) && !involves(game, subjectId)) {
    throw new ApiError('not_found', 'There is no such player or team in this game.');
  }
  const state = gameState(game, snapshot.at);
  if (state === 'postponed') throw new ApiError('line_unavailable', 'This game is postponed.');
  if (state !== 'scheduled') throw new ApiError('game_started', 'This game has already started.');

  const [quotes = []] = await readMarketQuotes(snapshot, [{ game, subjectId, market }]);
  const price = MARKETS[market].sides.includes(side) && bestPrice(quotes, side, line);
  if (!price) throw new ApiError('line_unavailable', 'No sportsbook offers this line now.');
  return price;
}
