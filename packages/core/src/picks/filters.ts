import {
  isTeamMarket,
  MARKETS,
  playerMarkets,
  TEAM_MARKETS,
  type Market,
  type MarketGroup,
  type Outcome,
  type Side,
} from '../markets.ts';
import type { Sport } from '../sports.ts';

export interface PickFilters {
  gameId?: string;
  group?: MarketGroup;
  market?: Market;
  side?: Side;
}

export function sportMarkets(sport: Sport): Market[] {
  return [...playerMarkets(sport), ...TEAM_MARKETS];
}

export function marketGroups(sport: Sport): MarketGroup[] {
  return [...new Set(sportMarkets(sport).map((market) => MARKETS[market].group))];
}

/** A player who scores goes over 0.5 touchdowns. A moneyline or spread is neither over nor under. */
function isOnSide({ market, side }: Outcome, wanted: Side): boolean {
  return side === wanted || (wanted === 'over' && side === 'yes' && !isTeamMarket(market));
}

export function passesFilters(outcome: Outcome, { gameId, group, market, side }: PickFilters) {
  return (
    (!gameId || outcome.gameId === gameId) &&
    (!group || MARKETS[outcome.market].group === group) &&
    (!market || outcome.market === market) &&
    (!side || isOnSide(outcome, side))
  );
}
