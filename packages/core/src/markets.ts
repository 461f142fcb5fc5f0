import { isPosition, type Position, type Sport } from './sports.ts';

export const STATS = [
  'pts',
  'reb',
  'ast',
  'fg3m',
  'ftm',
  'pass_yds',
  'pass_td',
  'rush_yds',
  'rush_td',
  'rec',
  'rec_yds',
  'td',
  'fg_made',
] as const;
export type Stat = (typeof STATS)[number];

/** A stat that is absent is unknown, which is not the same as zero. */
export type Stats = Partial<Record<Stat, number>>;

export const SIDES = ['over', 'under', 'yes'] as const;
export type Side = (typeof SIDES)[number];

interface MarketRow {
  /** Null for a team market, which both sports have. */
  sport: Sport | null;
  /** The filter that holds it on Home. */
  group: string;
  /** The stats that add up to its value. */
  parts: readonly Stat[];
  sides: readonly Side[];
  /** Its key in The Odds API's files. */
  oddsKey: string;
}

const OVER_UNDER = ['over', 'under'] as const;
const YES = ['yes'] as const;

function row<Group extends string>(
  sport: Sport | null,
  group: Group,
  oddsKey: string,
  parts: readonly Stat[],
  sides: readonly Side[] = OVER_UNDER,
): MarketRow & { group: Group } {
  return { sport, group, oddsKey, parts, sides };
}

export const MARKETS = {
  pts: row('nba', 'points', 'player_points', ['pts']),
  reb: row('nba', 'rebounds', 'player_rebounds', ['reb']),
  ast: row('nba', 'assists', 'player_assists', ['ast']),
  fg3m: row('nba', 'threes', 'player_threes', ['fg3m']),
  pts_reb_ast: row('nba', 'combos', 'player_points_rebounds_assists', ['pts', 'reb', 'ast']),
  pts_reb: row('nba', 'combos', 'player_points_rebounds', ['pts', 'reb']),
  pts_ast: row('nba', 'combos', 'player_points_assists', ['pts', 'ast']),
  reb_ast: row('nba', 'combos', 'player_rebounds_assists', ['reb', 'ast']),
  pass_yds: row('nfl', 'passing', 'player_pass_yds', ['pass_yds']),
  pass_td: row('nfl', 'passing', 'player_pass_tds', ['pass_td']),
  rush_yds: row('nfl', 'rushing', 'player_rush_yds', ['rush_yds']),
  rec_yds: row('nfl', 'receiving', 'player_reception_yds', ['rec_yds']),
  rec: row('nfl', 'receiving', 'player_receptions', ['rec']),
  td: row('nfl', 'touchdowns', 'player_anytime_td', ['td'], YES),
  rush_rec_yds: row('nfl', 'combos', 'player_rush_reception_yds', ['rush_yds', 'rec_yds']),
  pass_rush_yds: row('nfl', 'combos', 'player_pass_rush_yds', ['pass_yds', 'rush_yds']),
  moneyline: row(null, 'teams', 'h2h', [], YES),
  spread: row(null, 'teams', 'spreads', [], YES),
  total: row(null, 'teams', 'totals', []),
};

export type Market = keyof typeof MARKETS;
export type MarketGroup = (typeof MARKETS)[Market]['group'];
export const MARKET_KEYS = Object.keys(MARKETS) as [Market, ...Market[]];

export function isTeamMarket(market: Market): boolean {
  return MARKETS[market].sport === null;
}

export const TEAM_MARKETS = MARKET_KEYS.filter(isTeamMarket);

export function playerMarkets(sport: Sport): Market[] {
  return MARKET_KEYS.filter((market) => MARKETS[market].sport === sport);
}

/** The markets that matter at each position, the most telling first. */
export const POSITION_MARKETS: Record<Position, readonly Market[]> = {
  QB: ['pass_yds', 'pass_td', 'rush_yds', 'pass_rush_yds', 'td'],
  RB: ['rush_yds', 'rec', 'rec_yds', 'rush_rec_yds', 'td'],
  WR: ['rec_yds', 'rec', 'td', 'rush_yds', 'rush_rec_yds'],
  TE: ['rec_yds', 'rec', 'td'],
  G: playerMarkets('nba'),
  F: playerMarkets('nba'),
  C: playerMarkets('nba'),
};

/** The markets of his position, or all of his sport's where that position has none of its own. */
export function ownMarkets(sport: Sport, position: string | null): readonly Market[] {
  return isPosition(sport, position) ? POSITION_MARKETS[position] : playerMarkets(sport);
}

/** All of a sport's player markets, those of his position first. */
export function marketsFor(sport: Sport, position: string | null): Market[] {
  return [...new Set([...ownMarkets(sport, position), ...playerMarkets(sport)])];
}

/** What is being claimed about a value. */
export interface Terms {
  market: Market;
  side: Side;
  line: number;
}

/** Terms on one player or team in one game. */
export interface Outcome extends Terms {
  gameId: string;
  subjectId: string;
}

/** Equal for the same outcome. A game's total is one outcome, whichever team it is shown under. */
export function outcomeKey({ gameId, subjectId, market, side, line }: Outcome): string {
  return [gameId, market === 'total' ? '' : subjectId, market, side, line].join('|');
}
