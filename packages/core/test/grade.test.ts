import { expect, test } from 'vitest';
import { grade } from '../src/settlement/grade.ts';
import { pickRecord } from '../src/settlement/record.ts';
import { at, game } from './factories.ts';

const final = game('nfl', 'KC@BUF', '2026-12-06T18:00Z', [20, 20]);
const over = {
  gameId: final.id,
  subjectId: 'nfl-ace',
  market: 'rec',
  side: 'over',
  line: 4,
} as const;
const played = (stats: object) => ({ row: { played: true, stats } });
const graded = (evidence: object, moment = '2026-12-07', outcome = {}) => {
  const { state, voidReason } = grade(
    { ...over, ...outcome },
    { game: final, listedOut: false, ...evidence },
    at(moment),
  );
  return voidReason ?? state;
};

test.each([
  ['hit', played({ rec: 5 })],
  ['miss', played({ rec: 0 })],
  ['push', played({ rec: 4 })],
  ['hit', { ...played({ rec: 5 }), listedOut: true }],
  ['did_not_play', { row: { played: false, stats: {} } }],
  ['did_not_play', { listedOut: true }],
  ['did_not_play', { game: { ...final, fullBox: true } }],
  ['postponed', { game: { ...final, ending: 'postponed' } }],
  ['pending', {}],
  ['pending', played({ rec_yds: 50 })],
])('grades as %s given %j', (expected, evidence) => {
  expect(graded(evidence)).toBe(expected);
});

test('nothing is graded before the result counts', () => {
  expect(graded(played({ rec: 5 }), '2026-12-06T20:00Z')).toBe('pending');
});

test('a missing stat voids the pick after 72 hours', () => {
  expect([graded({}, '2026-12-09T17:59Z'), graded({}, '2026-12-09T18:00Z')]).toEqual([
    'pending',
    'no_data',
  ]);
});

test('a tie on the moneyline is a push', () => {
  expect(
    graded({}, undefined, { subjectId: 'nfl-kc', market: 'moneyline', side: 'yes', line: 0 }),
  ).toBe('push');
});

test('a record’s break-even chance leaves voids out', () => {
  const record = pickRecord([
    { state: 'hit', odds: 100 },
    { state: 'miss', odds: -300 },
    { state: 'void', odds: 900 },
  ]);
  expect(record).toEqual({ hits: 1, misses: 1, voids: 1, pending: 0, breakEven: 0.625 });
});
