import { expect, test } from 'vitest';
import { gameState, shownState } from '../src/league/game.ts';
import { at, game, league } from './factories.ts';

test('a result counts from its load or four hours after the start, whichever is earlier', () => {
  const start = '2026-01-10T00:00Z';
  const late = game('nba', 'BOS@NYK', start, [1, 2], { endingLoadedAt: at('2026-06-01') });
  const prompt = { ...late, endingLoadedAt: at('2026-01-10T02:30Z') };
  const states = (one) =>
    ['01-09T23:59', '01-10T00:00', '01-10T02:30', '01-10T04:00'].map((time) =>
      gameState(one, at(`2026-${time}Z`)),
    );
  expect(states(late)).toEqual(['scheduled', 'live', 'live', 'final']);
  expect(states(prompt)).toEqual(['scheduled', 'live', 'final', 'final']);
});

test('a game with no result awaits one after five hours', () => {
  const start = at('2026-01-10T00:00Z');
  expect(shownState('scheduled', start, at('2026-01-10T04:59Z'))).toBe('live');
  expect(shownState('live', start, at('2026-01-10T05:00Z'))).toBe('awaiting');
});

test('the basketball slate is the first day that still has a game', () => {
  const games = [
    game('nba', 'BOS@NYK', '2026-01-10T00:00Z'),
    game('nba', 'LAL@GSW', '2026-01-10T03:30Z'),
    game('nba', 'BOS@NYK', '2026-01-11T00:00Z'),
  ];
  expect(league('nba', '2026-01-10T01:00Z', games).schedule.slate()).toEqual([games[1]]);
  expect(league('nba', '2026-01-10T03:30Z', games).schedule.slate()).toEqual([games[2]]);
  expect(league('nba', '2026-01-01T00:00Z', games).schedule.slate()).toEqual([]);
});

test('the football slate holds games that are both teams’ next', () => {
  const games = [
    game('nfl', 'KC@BUF', '2026-12-06T18:00Z'),
    game('nfl', 'DET@GB', '2026-12-08T01:15Z'),
    game('nfl', 'BUF@MIA', '2026-12-11T01:15Z'),
  ];
  expect(league('nfl', '2026-12-06T11:00Z', games).schedule.slate()).toEqual(games.slice(0, 2));
});

test('averages come from last season until every team has played three games', () => {
  const thisSeason = game('nfl', 'KC@BUF', '2026-09-13T17:00Z', [1, 2]);
  const before = game('nfl', 'KC@BUF', '2025-12-07T18:00Z', [1, 2]);
  const seasonOf = (...games) => league('nfl', '2026-09-15', games).schedule.averagesSeason();
  expect(seasonOf(before, thisSeason)).toEqual({ season: 2025, lastSeason: true });
  expect(seasonOf(thisSeason)).toEqual({ season: 2026, lastSeason: false });
});
