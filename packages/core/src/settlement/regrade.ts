import type { Grade } from './grade.ts';

/** Whether a saved pick's grade gives way to the one that today's facts give it. */
export function givesWay(held: Grade, fresh: Grade): boolean {
  if (held.voidReason === 'postponed') return false;
  // Old injury reports drop out of view, and what they showed stays true.
  if (held.voidReason && fresh.voidReason === 'no_data') return false;
  return (
    held.state !== fresh.state ||
    held.actual !== fresh.actual ||
    held.voidReason !== fresh.voidReason
  );
}
