import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hitRate, hitShare, judge } from '../src/samples/hit-rate.ts';
import { marketValue } from '../src/samples/log.ts';
import {
  eligibleGames,
  historyOf,
  windowGames,
  WINDOWS,
  windowValues,
} from '../src/samples/sample.ts';
import { entry } from './factories.ts';

const over = (line: number) => ({ market: 'pts', side: 'over', line }) as const;
const valuesOf = (games) => games.map(({ value }) => value);

test('30, 20 and 25 are 2/3 over 24.5', () => {
  expect(hitRate([30, 20, 25], over(24.5))).toEqual({ hitCount: 2, sample: 3, pushes: 0 });
});

test('a push leaves both the hits and the sample', () => {
  expect(hitRate([30, 20, 25], over(20))).toEqual({ hitCount: 2, sample: 2, pushes: 1 });
});

test('an empty sample has no share', () => {
  expect(hitShare(hitRate([20], over(20)))).toBeNull();
});

test('overs, unders and pushes account for every game', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -5, max: 30 })), fc.nat(60), (values, halves) => {
      const above = hitRate(values, over(halves / 2));
      const below = hitRate(values, { ...over(halves / 2), side: 'under' });
      expect(above.hitCount + below.hitCount + above.pushes).toBe(values.length);
      expect(above.sample).toBe(below.sample);
    }),
  );
});

test('a combo is the sum of its parts, and unknown if one is', () => {
  expect(marketValue('pts_reb_ast', entry({ pts: 20, reb: 0, ast: 7 }))).toBe(27);
  expect(marketValue('pts_reb_ast', entry({ pts: 20, ast: 7 }))).toBeNull();
});

test.each([
  ['moneyline', 'yes', 0, 'hit'],
  ['spread', 'yes', -9.5, 'hit'],
  ['spread', 'yes', -10, 'push'],
  ['spread', 'yes', -10.5, 'miss'],
  ['total', 'over', 189.5, 'hit'],
  ['total', 'under', 189.5, 'miss'],
] as const)('a 100–90 win on %s %s %d is a %s', (market, side, line, verdict) => {
  expect(judge(marketValue(market, entry({}))!, { market, side, line })).toBe(verdict);
});

test('filters apply before the window, and a neutral site is neither home nor away', () => {
  const venues = ['away', 'neutral', 'home'];
  const log = Array.from({ length: 21 }, (_, pts) => entry({ pts }, { venue: venues[pts % 3] }));
  const last5 = (venue) => valuesOf(windowGames(eligibleGames(log, 'pts', { venue }), 'l5', 2026));
  expect(last5('home')).toEqual([2, 5, 8, 11, 14]);
  expect(last5('away')).toEqual([0, 3, 6, 9, 12]);
});

test('filters combine', () => {
  const log = [
    entry({ pts: 1 }, { day: '2026-02-01' }),
    entry({ pts: 2 }, { opponentId: 'nba-mia' }),
    entry({ pts: 3 }, { usage: 9 }),
    entry({ pts: 4 }, { gameId: 'other' }),
    entry({ pts: 5 }),
  ];
  const filters = {
    before: '2026-02-01',
    opponentId: 'nba-nyk',
    minUsage: 10,
    gameIds: new Set(['g']),
  };
  expect(valuesOf(eligibleGames(log, 'pts', filters))).toEqual([5]);
});

test('a card’s history gives the same values as the chart’s log, in every window', () => {
  const stats = fc.array(fc.record({ pts: fc.nat(40) }, { requiredKeys: [] }), { size: 'medium' });
  fc.assert(
    fc.property(stats, fc.nat(60), fc.constantFrom(...WINDOWS), (rows, thisSeason, window) => {
      const log = rows.map((row, index) =>
        entry(row, { season: index < thisSeason ? 2026 : 2025 }),
      );
      const games = eligibleGames(log, 'pts');
      expect(windowValues(historyOf(games, 2026), window)).toEqual(
        valuesOf(windowGames(games, window, 2026)),
      );
    }),
  );
});
