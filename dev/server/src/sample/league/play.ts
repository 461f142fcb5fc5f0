import { groupBy } from '@overline/core/collections';
import type { Stats } from '@overline/core/markets';
import type { Dice } from './dice.ts';
import type { Athlete } from './rosters.ts';

/** A team as it goes into a game. */
export interface Lineup {
  expectedPoints: number;
  /** What the opponent allows each position, as a factor around 1. */
  allowed: Record<string, number>;
  available: Athlete[];
}

export interface BoxLine {
  athlete: Athlete;
  /** Minutes or snaps. */
  usage: number;
  stats: Stats;
}

export interface Box {
  halves: [number, number];
  /** Any points beyond the halves came in overtime. */
  score: number;
  lines: BoxLine[];
}

export type Pair<T> = { home: T; away: T };
export const VENUES = ['home', 'away'] as const;

export type Play = (dice: Dice, lineups: Pair<Lineup>) => Pair<Box>;

export function pairOf<T>(make: (venue: keyof Pair<T>) => T): Pair<T> {
  return { home: make('home'), away: make('away') };
}

/** Hands each position's roles out in order, so that a backup moves up when a starter is out. */
export function castRoles<Role>(athletes: Athlete[], roles: Record<string, readonly Role[]>) {
  return [...groupBy(athletes, ({ position }) => position)].flatMap(([position, group]) =>
    group.flatMap((athlete, depth) => {
      const role = roles[position]?.[depth];
      return role === undefined ? [] : { athlete, role };
    }),
  );
}
