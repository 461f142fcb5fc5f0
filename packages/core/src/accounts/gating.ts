import { firstOfEach } from '../collections.ts';
import type { TrendType } from '../trends/trends.ts';

/** What the free tier shows of each sport, and lets an account keep. */
export const FREE = { picks: 2, trends: 3, savedPicks: 1, favorites: 3 } as const;

export function freePicks<Pick>(picks: readonly Pick[]): Pick[] {
  return picks.slice(0, FREE.picks);
}

/** The best of each type, topped up in order. */
export function freeTrends<Trend extends { type: TrendType }>(trends: readonly Trend[]): Trend[] {
  const preferred = new Set([...firstOfEach(trends, ({ type }) => type), ...trends]);
  const chosen = [...preferred].slice(0, FREE.trends);
  return trends.filter((trend) => chosen.includes(trend));
}
