import { expect, test } from 'vitest';
import { indexTotals, rankDefenses } from '../src/league/defense.ts';
import { pointsByPeriod, pointsByType, teamRecord } from '../src/league/team-form.ts';
import { game, league } from './factories.ts';

const first = game('nfl', 'KC@BUF', '2026-11-22T18:00Z', [30, 27], {
  awayFirstHalf: 10,
  awaySecondHalf: 17,
});
const second = game('nfl', 'KC@BUF', '2026-11-29T18:00Z', [20, 20]);
const total = ({ id }, teamId: string, position: string, stats: object, published = true) => ({
  gameId: id,
  teamId,
  position,
  stats,
  published,
});
const pointsOf = (average) =>
  Object.fromEntries(average.parts.map(({ part, points }) => [part, points]));

test('a record counts ties apart', () => {
  expect(teamRecord([first, second], 'nfl-buf')).toEqual({ wins: 0, losses: 1, ties: 1 });
});

test('overtime stands apart from the halves, and games without halves are left out', () => {
  expect(pointsOf(pointsByPeriod([first, second], 'nfl-kc'))).toEqual({
    first_half: 10,
    second_half: 17,
    overtime: 3,
  });
  expect(pointsByPeriod([first, second], 'nfl-buf')).toBeNull();
});

test('points by type add up to the score', () => {
  const totals = indexTotals([
    total(first, 'nfl-kc', 'QB', { pass_td: 2, rush_td: 1, fg_made: 0 }),
    total(first, 'nfl-kc', 'K', { pass_td: 0, rush_td: 0, fg_made: 3 }),
  ]);
  expect(pointsOf(pointsByType([first, second], 'nfl-kc', totals))).toEqual({
    passing: 12,
    rushing: 6,
    field_goals: 9,
    other: 3,
  });
});

test('a defense allowed zero to a position missing from a whole box score, but not from a typed one', () => {
  const totals = indexTotals([
    total(first, 'nfl-kc', 'TE', { rec_yds: 80 }),
    total(second, 'nfl-kc', 'WR', { rec_yds: 200 }),
    total(first, 'nfl-buf', 'TE', { rec_yds: 50 }),
    total(second, 'nfl-buf', 'WR', { rec_yds: 200 }, false),
  ]);
  const { schedule } = league('nfl', '2026-12-01', [first, second]);
  expect(
    rankDefenses(schedule, totals, { season: 2026, position: 'TE', market: 'rec_yds' }),
  ).toEqual([
    { teamId: 'nfl-buf', rank: 1, avgAllowed: 40, games: 2 },
    { teamId: 'nfl-kc', rank: 2, avgAllowed: 50, games: 1 },
  ]);
});
