import { firstOfEach } from '../collections.ts';
import type { Sport } from '../sports.ts';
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

export type KeptKind = 'savedPicks' | 'favorites';

/** The items that count toward a free limit: those in sports that no plan covers. */
export function countedItems<Item extends { sport: Sport }>(
  items: readonly Item[],
  unlocked: readonly Sport[],
): Item[] {
  return items.filter(({ sport }) => !unlocked.includes(sport));
}

/** Whether an account that keeps these items may keep one more in this sport. */
export function hasRoom(
  kind: KeptKind,
  sport: Sport,
  items: readonly { sport: Sport }[],
  unlocked: readonly Sport[],
): boolean {
  return unlocked.includes(sport) || countedItems(items, unlocked).length < FREE[kind];
}
