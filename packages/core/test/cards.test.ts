import { expect, test } from 'vitest';
import { passesFilters } from '../src/picks/filters.ts';
import { isTodaysList } from '../src/picks/list-state.ts';
import { standing } from '../src/settlement/standing.ts';
import { easternMoment } from '../src/time.ts';

test.each([
  ['td', 'yes', ['over']],
  ['total', 'under', ['under']],
  ['spread', 'yes', []],
  ['moneyline', 'yes', []],
] as const)('%s %s passes the side filters %j', (market, side, passed) => {
  const outcome = { gameId: 'game', subjectId: 'subject', market, side, line: 0.5 };
  const sides = ['over', 'under'] as const;
  expect(sides.filter((wanted) => passesFilters(outcome, { side: wanted }))).toEqual(passed);
});

test.each([
  [true, '05:59', true],
  [true, '06:00', false],
  [false, '00:00', false],
])('yesterday’s list, open %s, at %s is today’s: %s', (open, time, todays) => {
  expect(isTodaysList({ day: '2027-01-06', open }, easternMoment('2027-01-07', time))).toBe(todays);
});

test.each([
  [54, 46, { verdict: 'above', withinLuck: true }],
  [600, 400, { verdict: 'above', withinLuck: false }],
  [51, 49, { verdict: 'below', withinLuck: true }],
  [523, 477, { verdict: 'level', withinLuck: true }],
  [0, 0, null],
])('%i–%i against a break-even of 52%% stands %j', (hits, misses, expected) => {
  expect(standing({ hits, misses, voids: 3, pending: 1, breakEven: 0.52 })).toEqual(expected);
});
