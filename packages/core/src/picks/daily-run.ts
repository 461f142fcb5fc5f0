import { addDays, easternDay, easternMoment } from '../time.ts';

/** The latest 06:00 US Eastern that has come by this moment. */
export function lastDailyRun(at: number): number {
  const today = easternDay(at);
  const run = easternMoment(today, '06:00');
  return run <= at ? run : easternMoment(addDays(today, -1), '06:00');
}
