import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// A moment is milliseconds since 1970. A day is a US Eastern calendar day, written YYYY-MM-DD.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

function firstSunday(year: number, month: number): number {
  const first = Date.UTC(year, month, 1);
  return first + ((7 - new Date(first).getUTCDay()) % 7) * DAY;
}

/** The US rule in force since 2007, spelled out because Hermes has no dependable time zones. */
function easternOffset(moment: number): number {
  const year = new Date(moment).getUTCFullYear();
  const springForward = firstSunday(year, 2) + 7 * DAY + 7 * HOUR;
  const fallBack = firstSunday(year, 10) + 6 * HOUR;
  return moment >= springForward && moment < fallBack ? -4 * HOUR : -5 * HOUR;
}

/** What an Eastern wall clock shows at this moment, for formatting only. */
export function easternClock(moment: number): Dayjs {
  return dayjs.utc(moment + easternOffset(moment));
}

export function isoMoment(moment: number): string {
  return new Date(moment).toISOString();
}

export function easternDay(moment: number): string {
  return isoMoment(moment + easternOffset(moment)).slice(0, 10);
}

/** The moment at which Eastern clocks show this day and time (HH:mm or HH:mm:ss). */
export function easternMoment(day: string, time = '00:00'): number {
  const wall = Date.parse(`${day}T${time}Z`);
  return wall - easternOffset(wall + 4 * HOUR);
}

export function addDays(day: string, count: number): string {
  return isoMoment(Date.parse(day) + count * DAY).slice(0, 10);
}

export function daysBetween(earlier: string, later: string): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY;
}
