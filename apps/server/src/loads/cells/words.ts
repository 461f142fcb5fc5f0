import { foldName, NAME_SUFFIXES } from '@overline/core/names';
import type { Sport } from '@overline/core/sports';
import { teamsNamed } from '@overline/core/teams/teams';
import { FileFault } from '../files/file-fault.ts';
import { refuse, type Cell } from './columns.ts';

function textUpTo(length: number) {
  return (cell: string): string =>
    cell.length <= length
      ? cell
          .normalize()
          .replace(/[\p{Cf}\p{Cs}]/gu, '')
          .replace(/[‘’]/g, "'")
          .replace(/[‐‑–]/g, '-')
          .replace(/[\s\p{Cc}]+/gu, ' ')
          .trim()
      : refuse(cell, `within ${length} characters`);
}

export const text = textUpTo(100);
export const note = textUpTo(500);

/** "Butler III, Jimmy" gives "Jimmy Butler III", and "Gary Trent, Jr." only loses its comma. */
export function personName(cell: string): string {
  const parts = text(cell).split(/ ?, ?/);
  const isSuffix = (part: string) => NAME_SUFFIXES.has(foldName(part));
  const [last = '', ...given] = parts.filter((part) => !isSuffix(part));
  const name = [...given, last, ...parts.filter(isSuffix)].join(' ').trim();
  return /[\p{L}\d]/u.test(name) ? name : refuse(cell, 'a name');
}

/** One of a few values, each with the words that people write for it. */
export function oneOf<Value extends string>(words: Record<Value, string[]>): Cell<Value> {
  const choices = Object.entries(words) as [Value, string[]][];
  return (cell) =>
    choices.find(([, own]) => own.includes(foldName(cell)))?.[0] ??
    refuse(cell, `one of: ${choices.map(([, [usual]]) => usual).join(', ')}`);
}

const yesOrNo = oneOf({
  yes: ['yes', 'y', 'true', 't', '1', 'x'],
  no: ['no', 'n', 'false', 'f', '0', 'dnp'],
});
export const flag: Cell<boolean> = (cell, style) => yesOrNo(cell, style) === 'yes';

export const sport = oneOf<Sport>({
  nfl: ['nfl', 'football', 'americanfootball nfl'],
  nba: ['nba', 'basketball', 'basketball nba'],
});

export function teamId(league: Sport, name: string): string {
  const [team, other] = teamsNamed(league, name);
  if (team && other) throw new FileFault(`"${name}" is ambiguous: ${team.name} or ${other.name}`);
  return team?.id ?? refuse(name, `an ${league.toUpperCase()} team`);
}

export const footballTeam: Cell<string> = (name) => teamId('nfl', name);

export function pairing(homeId: string, awayId: string) {
  if (homeId === awayId) throw new FileFault('the home and away teams are the same');
  return { homeId, awayId };
}

const POSITION_GROUPS: Record<Sport, Record<string, string[]>> = {
  nfl: {
    QB: ['qb', 'quarterback'],
    RB: ['rb', 'hb', 'fb', 'running', 'halfback', 'fullback'],
    WR: ['wr', 'wide', 'receiver'],
    TE: ['te', 'tight'],
  },
  nba: {
    G: ['g', 'pg', 'sg', 'guard', 'point', 'shooting'],
    F: ['f', 'sf', 'pf', 'forward', 'small', 'power'],
    C: ['c', 'center'],
  },
};

/** The ranked position that this one belongs to, or else itself. "G-F" goes by its first part. */
export function position(league: Sport) {
  const groups = Object.entries(POSITION_GROUPS[league]);
  return (cell: string): string => {
    const [first = ''] = foldName(cell).split(' ');
    return groups.find(([, members]) => members.includes(first))?.[0] ?? text(cell);
  };
}
