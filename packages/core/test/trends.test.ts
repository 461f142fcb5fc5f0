import { expect, test } from 'vitest';
import { freeTrends } from '../src/accounts/gating.ts';
import { addDays } from '../src/time.ts';
import { trendText } from '../src/trends/sentences.ts';
import { SITUATIONS, situationsOf } from '../src/trends/situations.ts';
import { findTrends } from '../src/trends/trends.ts';
import { at, game, league } from './factories.ts';

const next = game('nba', 'LAL@BOS', '2026-03-01T20:00Z');

/** Boston's trends after these home scores against Miami, newest first, two days apart. */
function trendsAfter(scores: number[][], fields = {}) {
  const games = scores.map((score, back) =>
    game('nba', 'MIA@BOS', `${addDays(next.day, -2 - 2 * back)}T20:00Z`, score, fields),
  );
  const { schedule } = league('nba', '2026-03-01T12:00Z', [...games, next]);
  return findTrends(schedule, () => null).map(
    ({ type, side, situation, wins, losses }) => `${type} ${side} ${situation} ${wins}-${losses}`,
  );
}
const times = (count: number, score: number[]) => Array(count).fill(score);

test('a trend needs six games and 70%, over the last fifteen at most', () => {
  expect(trendsAfter(times(5, [90, 100]))).toEqual([]);
  expect(trendsAfter(times(6, [90, 100]))).toEqual(['win yes all 6-0']);
  expect(trendsAfter([...times(3, [100, 90]), ...times(6, [90, 100])])).toEqual([]);
  expect(trendsAfter([...times(3, [100, 90]), ...times(7, [90, 100])])).toEqual([
    'win yes all 7-3',
  ]);
  expect(trendsAfter([...times(15, [90, 100]), [100, 90]])).toEqual(['win yes all 15-0']);
});

test('each game is graded against its own closing line, without pushes', () => {
  const scores = [[105, 100], ...times(7, [103, 100])];
  expect(trendsAfter(scores, { homeSpread: 5, total: 210 })).toEqual([
    'total under all 8-0',
    'spread yes all 7-0',
  ]);
});

test('situations describe a game from one team’s side', () => {
  const fits = (occasion, teamId = 'nba-bos') => {
    const viewpoint = { teamId, nextOpponentId: 'nba-lal', at: at('2026-03-01T12:00Z') };
    const all = situationsOf(
      { game: next, previous: undefined, homeSpread: null, ...occasion },
      viewpoint,
    );
    return SITUATIONS.filter((situation) => all[situation]).join(' ');
  };
  const lastNight = game('nba', 'BOS@MIA', '2026-02-28T20:00Z', [90, 100]);
  const lastWeek = game('nba', 'BOS@MIA', '2026-02-25T20:00Z', [100, 90]);
  expect(fits({ homeSpread: -3, previous: lastNight })).toBe(
    'all home favorite home_favorite after_loss opponent short_rest',
  );
  expect(fits({ homeSpread: -3 }, 'nba-lal')).toBe('all road underdog road_underdog');
  expect(fits({ game: { ...next, neutral: true }, previous: lastWeek })).toBe(
    'all after_win opponent long_rest',
  );
});

test('a trend reads as a sentence in both languages', () => {
  const trend = { game: next, wins: 8, losses: 2, side: 'yes' } as const;
  expect(trendText({ ...trend, type: 'win', teamId: 'nba-bos', situation: 'opponent' })).toEqual({
    en: 'Boston has won 8 of its last 10 games against the Lakers',
    es: 'Boston ha ganado 8 de sus últimos 10 partidos contra los Lakers',
  });
  expect(
    trendText({ ...trend, type: 'total', side: 'over', teamId: 'nba-lal', situation: 'road' }),
  ).toEqual({
    en: 'The over has hit in 8 of the Lakers’ last 10 road games',
    es: 'Se ha superado el total en 8 de los últimos 10 partidos de los Lakers como visitante',
  });
});

test('the free trends are the best of each type, topped up in order', () => {
  const free = (...types) =>
    freeTrends(types.map((type, index) => ({ type, index }))).map(({ index }) => index);
  expect(free('win', 'win', 'total', 'win', 'spread')).toEqual([0, 2, 4]);
  expect(free('win', 'win', 'win', 'total')).toEqual([0, 1, 3]);
});
