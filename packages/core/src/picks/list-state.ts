import type { ResponseOf } from '../api/call.ts';
import type { getPicks } from '../api/picks.ts';
import { easternDay } from '../time.ts';
import { lastDailyRun } from './daily-run.ts';

export type ShownList = ResponseOf<typeof getPicks>;

/** A list with picks to come is today's until the next morning's run, and a played one until midnight. */
export function isTodaysList({ day, open }: Pick<ShownList, 'day' | 'open'>, at: number): boolean {
  return day === null || day >= easternDay(open ? lastDailyRun(at) : at);
}
