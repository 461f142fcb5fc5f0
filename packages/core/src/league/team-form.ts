import type { Stat } from '../markets.ts';
import { sum } from '../numbers.ts';
import { logEntry, marketValue } from '../samples/log.ts';
import type { Sport } from '../sports.ts';
import type { BoxTotals } from './defense.ts';
import type { Game } from './game.ts';

export const PERIODS = ['first_half', 'second_half', 'overtime'] as const;
export const SCORE_TYPES = [
  'passing',
  'rushing',
  'field_goals',
  'twos',
  'threes',
  'free_throws',
  'other',
] as const;

type Period = (typeof PERIODS)[number];
type ScoreType = (typeof SCORE_TYPES)[number];

/** One game's points, part by part. What was not loaded is NaN, which spoils every sum it is in. */
type Split<Part> = [part: Part, points: number][];

export interface AveragePoints<Part> {
  games: number;
  parts: { part: Part; points: number }[];
}

export function teamRecord(results: readonly Game[], teamId: string) {
  const margins = results.flatMap((game) => marketValue('moneyline', logEntry(game, teamId)) ?? []);
  return {
    wins: margins.filter((margin) => margin > 0).length,
    losses: margins.filter((margin) => margin < 0).length,
    ties: margins.filter((margin) => margin === 0).length,
  };
}

/** Averages the games whose parts are all known. `rest` takes what the parts leave of the score. */
function averagePoints<Part>(
  results: readonly Game[],
  teamId: string,
  rest: Part,
  split: (game: Game) => Split<Part>,
): AveragePoints<Part> | null {
  const splits = results
    .map((game): Split<Part> => {
      const parts = split(game);
      const score = logEntry(game, teamId).teamScore ?? NaN;
      return [...parts, [rest, score - sum(parts.map(([, points]) => points))]];
    })
    .filter((parts) => parts.every(([, points]) => points >= 0));
  if (!splits[0]) return null;
  const parts = splits[0].map(([part], index) => ({
    part,
    points: sum(splits.map((game) => game[index]?.[1] ?? 0)) / splits.length,
  }));
  return { games: splits.length, parts };
}

export function pointsByPeriod(results: readonly Game[], teamId: string) {
  return averagePoints<Period>(results, teamId, 'overtime', (game) => {
    const side = game.homeId === teamId ? 'home' : 'away';
    return [
      ['first_half', game[`${side}FirstHalf`] ?? NaN],
      ['second_half', game[`${side}SecondHalf`] ?? NaN],
    ];
  });
}

const SCORING: Record<Sport, (count: (stat: Stat) => number) => Split<ScoreType>> = {
  nfl: (count) => [
    ['passing', 6 * count('pass_td')],
    ['rushing', 6 * count('rush_td')],
    ['field_goals', 3 * count('fg_made')],
  ],
  nba: (count) => [
    ['twos', count('pts') - 3 * count('fg3m') - count('ftm')],
    ['threes', 3 * count('fg3m')],
    ['free_throws', count('ftm')],
  ],
};

export function pointsByType(results: readonly Game[], teamId: string, totalsOf: BoxTotals) {
  return averagePoints<ScoreType>(results, teamId, 'other', (game) =>
    SCORING[game.sport]((stat) => {
      const known = totalsOf(game.id, teamId).flatMap(({ stats }) => stats[stat] ?? []);
      return known.length ? sum(known) : NaN;
    }),
  );
}
