import type { Market, Terms } from '../markets.ts';

export type Verdict = 'hit' | 'miss' | 'push';

export interface HitRate {
  hitCount: number;
  /** Hits and misses. Pushes are counted apart. */
  sample: number;
  pushes: number;
}

/** The value to beat. A team at −3.5 covers with a margin above 3.5. */
export function threshold(market: Market, line: number): number {
  return market === 'spread' ? 0 - line : line;
}

export function judge(value: number, { market, side, line }: Terms): Verdict {
  const mark = threshold(market, line);
  if (value === mark) return 'push';
  return (side === 'under' ? value < mark : value > mark) ? 'hit' : 'miss';
}

export function hitRate(values: readonly number[], terms: Terms): HitRate {
  const counts = { hit: 0, miss: 0, push: 0 };
  for (const value of values) counts[judge(value, terms)] += 1;
  return { hitCount: counts.hit, sample: counts.hit + counts.miss, pushes: counts.push };
}

/** From 0 to 1, or null for an empty sample, which reads "No games" and never 0%. */
export function hitShare({ hitCount, sample }: Omit<HitRate, 'pushes'>): number | null {
  return sample ? hitCount / sample : null;
}
