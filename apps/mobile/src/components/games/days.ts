import { seasonOfDay, type Sport } from '@overline/core/sports';
import { addDays, daysBetween } from '@overline/core/time';
import dayjs from 'dayjs';

export const WEEK = 7;

function daysFrom(first: string, length: number): string[] {
  return Array.from({ length }, (_, count) => addDays(first, count));
}

/** Every day from the first to the last of those given that lie in the season of `day`. */
export function seasonDays(sport: Sport, day: string, others: readonly string[]): string[] {
  const season = seasonOfDay(sport, day);
  const known = [day, ...others.filter((other) => seasonOfDay(sport, other) === season)].sort();
  const [first = day] = known;
  return daysFrom(first, daysBetween(first, known.at(-1) ?? day) + 1);
}

export const weekEachWay = (day: string) => [addDays(day, -WEEK), addDays(day, WEEK)];

/** The first day of the month that lies so many months after this day's. */
export function monthStart(day: string, monthsAhead = 0): string {
  return dayjs(day).add(monthsAhead, 'month').format('YYYY-MM-01');
}

/** Six weeks from a Sunday: any month fits, and the calendar keeps its height. */
export function monthGrid(month: string): string[] {
  return daysFrom(addDays(month, -dayjs(month).day()), 6 * WEEK);
}
