import type { Designation } from '@overline/core/league/player';
import { note, oneOf } from '../cells/words.ts';

export const designation = oneOf<Exclude<Designation, 'released'>>({
  out: ['out', 'o', 'inactive', 'suspended'],
  doubtful: ['doubtful', 'd'],
  questionable: ['questionable', 'q', 'gtd', 'day to day'],
  active: ['active', 'available', 'probable', 'p', 'healthy'],
  reserve: ['ir', 'injured reserve', 'reserve', 'res'],
  assigned: ['g league'],
});

/** "Injury/Illness - Left Ankle; Sprain" gives "Left ankle; sprain". ACL and Achilles keep their case. */
export function injuryNote(cell: string): string | undefined {
  const plain = note(cell)
    .replace(/^(injury\/illness|not injury related)\s*-\s*/i, '')
    .replace(/\bN\/A;? ?|[; -]+$/gi, '')
    .replace(/\b(?!Achilles)[A-Z][a-z]+/g, (word) => word.toLowerCase());
  const once = [...new Set(plain.split(/; ?/))].filter(Boolean).join('; ');
  return once.charAt(0).toUpperCase() + once.slice(1) || undefined;
}
