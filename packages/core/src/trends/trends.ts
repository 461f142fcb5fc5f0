import { firstOfEach } from '../collections.ts';
import { opponentOf, spreadFor, type Game } from '../league/game.ts';
import type { Schedule } from '../league/schedule.ts';
import type { Market, Side } from '../markets.ts';
import { judge, type Verdict } from '../samples/hit-rate.ts';
import { logEntry, marketValue, type LogEntry } from '../samples/log.ts';
import { SITUATIONS, situationsOf, type Situation } from './situations.ts';

export const TREND_TYPES = ['win', 'spread', 'total'] as const;
export type TrendType = (typeof TREND_TYPES)[number];

interface Claim {
  type: TrendType;
  market: Market;
  side: Side;
}

const CLAIMS: readonly Claim[] = [
  { type: 'win', market: 'moneyline', side: 'yes' },
  { type: 'spread', market: 'spread', side: 'yes' },
  { type: 'total', market: 'total', side: 'over' },
  { type: 'total', market: 'total', side: 'under' },
];

const MOST_GAMES = 15;
const LEAST_GAMES = 6;
const LEAST_SHARE = 0.7;

/** A game behind a record, with the closing line that it was graded against. */
type GradedGame = LogEntry & { line: number; verdict: Verdict };

export interface Trend extends Claim {
  teamId: string;
  game: Game;
  situation: Situation;
  wins: number;
  losses: number;
  /** Newest first, pushes included. */
  games: GradedGame[];
}

function closingLine(game: Game, teamId: string, market: Market): number | null {
  if (market === 'moneyline') return 0;
  return market === 'total' ? game.total : spreadFor(game, teamId, game.homeSpread);
}

function recordOver(results: readonly Game[], teamId: string, { market, side }: Claim) {
  const games = results.flatMap((game): GradedGame[] => {
    const entry = logEntry(game, teamId);
    const line = closingLine(game, teamId, market);
    const value = marketValue(market, entry);
    if (line === null || value === null) return [];
    return [{ ...entry, line, verdict: judge(value, { market, side, line }) }];
  });
  const count = (wanted: Verdict) => games.filter(({ verdict }) => verdict === wanted).length;
  return { games, wins: count('hit'), losses: count('miss') };
}

const sampleOf = ({ wins, losses }: Trend) => wins + losses;
const shareOf = (trend: Trend) => trend.wins / sampleOf(trend);

function bestFirst(a: Trend, b: Trend): number {
  return shareOf(b) - shareOf(a) || sampleOf(b) - sampleOf(a);
}

function teamTrends(schedule: Schedule, teamId: string, next: Game, homeSpread: number | null) {
  const viewpoint = { teamId, nextOpponentId: opponentOf(next, teamId), at: schedule.at };
  const played = schedule.gamesOf(teamId);
  const previous = played[played.indexOf(next) - 1];
  const ahead = situationsOf({ game: next, previous, homeSpread }, viewpoint);
  const past = played
    .flatMap((game, index) => {
      if (!schedule.result(game.id)) return [];
      const occasion = { game, previous: played[index - 1], homeSpread: game.homeSpread };
      return [{ game, fits: situationsOf(occasion, viewpoint) }];
    })
    .reverse();
  const trends = SITUATIONS.filter((situation) => ahead[situation])
    .flatMap((situation) => {
      const alike = past.filter(({ fits }) => fits[situation]).slice(0, MOST_GAMES);
      const results = alike.map(({ game }) => game);
      return CLAIMS.map((claim): Trend => ({
        ...claim,
        ...recordOver(results, teamId, claim),
        teamId,
        game: next,
        situation,
      }));
    })
    .filter((trend) => sampleOf(trend) >= LEAST_GAMES && shareOf(trend) >= LEAST_SHARE);
  return firstOfEach(trends.sort(bestFirst), ({ type }) => type);
}

/** The best trend of each type for each team that plays within seven days, the best first. */
export function findTrends(schedule: Schedule, homeSpreadOf: (game: Game) => number | null) {
  return schedule
    .weekAhead()
    .flatMap((game) =>
      [game.awayId, game.homeId]
        .filter((teamId) => schedule.nextGame(teamId) === game)
        .flatMap((teamId) => teamTrends(schedule, teamId, game, homeSpreadOf(game))),
    )
    .sort(bestFirst);
}
