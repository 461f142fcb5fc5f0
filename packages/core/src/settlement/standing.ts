import { hitShare } from '../samples/hit-rate.ts';
import type { PickRecord } from './record.ts';

/** From 0 to 1, or null where nothing has hit or missed. */
export function recordShare({ hits, misses }: PickRecord): number | null {
  return hitShare({ hitCount: hits, sample: hits + misses });
}

interface Standing {
  verdict: 'above' | 'level' | 'below';
  /** Whether the gap is under two standard errors, which picks that only break even often show. */
  withinLuck: boolean;
}

/** A record against its break-even chance. The two are level where their percentages read alike. */
export function standing(record: PickRecord): Standing | null {
  const { hits, misses, breakEven } = record;
  const share = recordShare(record);
  if (share === null || breakEven === null) return null;
  const points = Math.round(share * 100) - Math.round(breakEven * 100);
  const error = Math.sqrt((breakEven * (1 - breakEven)) / (hits + misses));
  const withinLuck = Math.abs(share - breakEven) < 2 * error;
  if (points === 0) return { verdict: 'level', withinLuck };
  return { verdict: points > 0 ? 'above' : 'below', withinLuck };
}
