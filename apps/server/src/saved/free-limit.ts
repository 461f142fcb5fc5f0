import { FREE, hasRoom, type KeptKind } from '@overline/core/accounts/gating';
import type { Sport } from '@overline/core/sports';
import { ApiError } from '../http/api-error.ts';
import type { Caller } from '../http/route.ts';

/** An account, with the sports that it may keep any number of items in. */
export type Keeper = Pick<Caller, 'userId' | 'unlocked'>;

const REFUSALS: Record<KeptKind, string> = {
  savedPicks: `The free plan keeps ${FREE.savedPicks} saved pick.`,
  favorites: `The free plan keeps ${FREE.favorites} favorite players.`,
};

export function requireRoom(
  { unlocked }: Keeper,
  kind: KeptKind,
  sport: Sport,
  items: readonly { sport: Sport }[],
): void {
  if (!hasRoom(kind, sport, items, unlocked)) throw new ApiError('limit_reached', REFUSALS[kind]);
}
