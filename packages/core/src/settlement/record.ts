import { mean } from '../numbers.ts';
import { impliedChance } from '../odds/prices.ts';
import type { PickState } from './grade.ts';

export interface PickRecord {
  hits: number;
  misses: number;
  voids: number;
  pending: number;
  /** The average break-even chance of the hits and misses, or null with none. */
  breakEven: number | null;
}

export function pickRecord(picks: readonly { state: PickState; odds: number }[]): PickRecord {
  const count = (wanted: PickState) => picks.filter(({ state }) => state === wanted).length;
  const decided = picks.filter(({ state }) => state === 'hit' || state === 'miss');
  return {
    hits: count('hit'),
    misses: count('miss'),
    voids: count('void'),
    pending: count('pending'),
    breakEven: mean(decided.map(({ odds }) => impliedChance(odds))),
  };
}
