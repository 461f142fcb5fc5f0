/** What a file did, counted in games, players, player rows, aliases or odds boards. */
export interface Tally {
  added: number;
  changed: number;
  removed: number;
  unchanged: number;
}

export const emptyTally = (): Tally => ({ added: 0, changed: 0, removed: 0, unchanged: 0 });

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Equal as JSON, where the order of keys and undefined fields make no difference. */
export function isSame(a: unknown, b: unknown): boolean {
  if (!isRecord(a) || !isRecord(b)) return a === b;
  for (const key in a) if (!isSame(a[key], b[key])) return false;
  for (const key in b) if (b[key] !== undefined && a[key] === undefined) return false;
  return true;
}

/** Counts one record, and says whether it needs writing. */
export function differs<T>(tally: Tally, held: T | undefined, next: T): boolean {
  const outcome = held === undefined ? 'added' : isSame(held, next) ? 'unchanged' : 'changed';
  tally[outcome]++;
  return outcome !== 'unchanged';
}
