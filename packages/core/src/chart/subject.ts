import type { GameRef, Offer } from '../api/common.ts';
import type { Teammate } from '../api/players.ts';
import { MARKETS, marketsFor, POSITION_MARKETS, type Market, type Stat } from '../markets.ts';
import type { LogEntry } from '../samples/log.ts';
import { WINDOW_SIZES } from '../samples/sample.ts';
import { isPosition, type Sport } from '../sports.ts';

/** A player or a team, with all that any chart of theirs is computed from. */
export interface ChartSubject {
  sport: Sport;
  season: number;
  log: readonly LogEntry[];
  /** All that can be charted. */
  markets: readonly Market[];
  /** Those worth a tab. The chart opens on the first. */
  telling: readonly [Market, ...Market[]];
  teamId: string | null;
  teammates: readonly Teammate[];
  /** The game that `offers` are for. */
  game: GameRef | null;
  offers: readonly Offer[];
  /** Lines that are known though no book offers them, such as a started game's. */
  closingLines?: Partial<Record<Market, number | null>>;
}

/** A stat is part of a player's game if he records it this often. */
const REGULAR_SHARE = 0.2;

/** Leaves out what means nothing for a football player, such as a receiver's passing yards. */
export function tellingMarkets(
  { sport, position }: { sport: Sport; position: string | null },
  log: readonly LogEntry[],
  offers: readonly Offer[],
): ChartSubject['telling'] {
  const recent = log.slice(0, WINDOW_SIZES.l20);
  const isRegular = (stat: Stat) =>
    recent.filter(({ stats }) => stats[stat]).length > recent.length * REGULAR_SHARE;
  const leading = isPosition(sport, position) ? POSITION_MARKETS[position].slice(0, 2) : [];
  const expected = new Set<Market>(['td', ...leading, ...offers.map(({ market }) => market)]);
  const [first = 'td', ...rest] = marketsFor(sport, position).filter(
    (market) => sport === 'nba' || expected.has(market) || MARKETS[market].parts.every(isRegular),
  );
  return [first, ...rest];
}
