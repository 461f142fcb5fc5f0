import { expect, test } from 'vitest';
import { matcherFor } from '../src/league/search.ts';
import { foldName, initials, shortName } from '../src/names.ts';
import { teamById, TEAMS, teamsNamed } from '../src/teams/teams.ts';

test('both leagues are whole', () => {
  expect([TEAMS.nfl.length, TEAMS.nba.length]).toEqual([32, 30]);
});

test.each([
  ['nfl', 'LA', ['LAR']],
  ['nfl', 'wsh', ['WAS']],
  ['nfl', 'New York', ['NYJ', 'NYG']],
  ['nba', 'LA Clippers', ['LAC']],
  ['nba', 'UTAH', ['UTA']],
  ['nba', 'Sonics', []],
] as const)('in %s, "%s" names %j', (sport, name, abbrs) => {
  expect(teamsNamed(sport, name).map(({ abbr }) => abbr)).toEqual(abbrs);
});

test('white letters reach 4.5:1 on every team colour', () => {
  const channel = (hex: string, index: number) => {
    const value = parseInt(hex.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  const contrast = (hex: string) =>
    1.05 / (0.2126 * channel(hex, 1) + 0.7152 * channel(hex, 3) + 0.0722 * channel(hex, 5) + 0.05);
  expect([...TEAMS.nfl, ...TEAMS.nba].filter(({ color }) => contrast(color) < 4.5)).toEqual([]);
});

test('names shorten as a scoreboard would', () => {
  expect(['Dario Pell', 'TJ Marsh Jr.'].map(shortName)).toEqual(['D. Pell', 'TJ Marsh Jr.']);
  expect(['Dario Pell III', 'Nené'].map(initials)).toEqual(['DP', 'N']);
});

test.each([
  ['vranic', 0],
  ["DE'ANDRÉ", 0],
  ['st vran', 0],
  ['celtics', 1],
  ['bos vranić', 1],
  ['stvranic', 2],
  ['knicks', null],
  ['%', null],
])('searching for "%s" finds De’Andre St. Vranić of Boston at distance %s', (typed, distance) => {
  expect(matcherFor(typed)(foldName('De’Andre St. Vranić'), teamById('nba-bos'))).toBe(distance);
});
