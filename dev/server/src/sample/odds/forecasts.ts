import { groupBy } from '@overline/core/collections';
import { MARKETS, POSITION_MARKETS, type Market, type Stat } from '@overline/core/markets';
import { mean, median } from '@overline/core/numbers';
import { statValue } from '@overline/core/samples/log';
import { isPosition, type Position } from '@overline/core/sports';
import type { Fixture } from '../league/fixtures.ts';
import { isNewcomer } from '../league/health.ts';
import type { Athlete } from '../league/rosters.ts';
import type { SampleSport } from '../league/sample-sport.ts';

/** What the books believe about one figure. */
export interface Forecast {
  median: number;
  /** How far it usually strays from the median. */
  stray: number;
  chanceOver: (line: number) => number;
}

export interface GameForecast {
  homeMargin: Forecast;
  total: Forecast;
  players: { athlete: Athlete; markets: { market: Market; forecast: Forecast }[] }[];
}

const REHEARSALS = 160;
const LEAST_USAGE = 16;
const STARTERS: Record<Position, number> = { QB: 1, RB: 1, WR: 3, TE: 1, G: 2, F: 2, C: 1 };
const TEAM_STRAYS = { nfl: { margin: 10.5, total: 10.5 }, nba: { margin: 10.5, total: 14 } };

/** Below this average, books offer no market on a stat. */
function leastAverage(stat: Stat): number {
  if (stat === 'td') return 0.08;
  return stat.endsWith('_yds') ? 14 : 0.8;
}

/** Books price a starter in every market, and the first backup in his most telling one. */
function marketsFor(position: Position, depth: number): readonly Market[] {
  const markets = POSITION_MARKETS[position];
  if (depth < STARTERS[position]) return markets;
  return depth === STARTERS[position] ? markets.slice(0, 1) : [];
}

function observed(values: number[]): Forecast {
  const middle = median(values) ?? 0;
  return {
    median: middle,
    stray: mean(values.map((value) => Math.abs(value - middle))) ?? 0,
    // Each value is spread over the unit around it, so a small move of belief moves the price.
    chanceOver: (line) =>
      values.reduce((over, value) => over + Math.min(1, Math.max(0, value + 0.5 - line)), 0) /
      values.length,
  };
}

function bellCurve(middle: number, stray: number): Forecast {
  const chanceOver = (line: number) => 1 / (1 + Math.exp((1.35 * (line - middle)) / stray));
  return { median: middle, stray, chanceOver };
}

function forecastPlayers(league: SampleSport, fixture: Fixture): GameForecast['players'] {
  const lines = league
    .rehearsals(fixture, REHEARSALS)
    .flatMap(({ home, away }) => [...home.lines, ...away.lines]);
  return [...groupBy(lines, ({ athlete }) => athlete)].flatMap(([athlete, games]) => {
    const regular = (mean(games.map(({ usage }) => usage)) ?? 0) >= LEAST_USAGE;
    const known = regular && !isNewcomer(athlete, fixture.day);
    if (!known || !isPosition(league.sport, athlete.position)) return [];
    const markets = marketsFor(athlete.position, athlete.depth).flatMap((market) => {
      const values = games.map(({ stats }) => statValue(market, stats) ?? 0);
      const offered = MARKETS[market].parts.every(
        (part) => (mean(games.map(({ stats }) => stats[part] ?? 0)) ?? 0) >= leastAverage(part),
      );
      return offered ? { market, forecast: observed(values) } : [];
    });
    return { athlete, markets };
  });
}

export function forecastGame(league: SampleSport, fixture: Fixture): GameForecast {
  const { homeSpread, total } = league.fairLines(fixture);
  const strays = TEAM_STRAYS[league.sport];
  return {
    homeMargin: bellCurve(-homeSpread, strays.margin),
    total: bellCurve(total, strays.total),
    players: forecastPlayers(league, fixture),
  };
}
