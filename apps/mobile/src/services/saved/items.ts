import type { KeptKind } from '@overline/core/accounts/gating';
import type { Favorite, SavedPick } from '@overline/core/api/saved';
import { outcomeKey } from '@overline/core/markets';
import type { Sport } from '@overline/core/sports';

export interface ItemOf {
  savedPicks: SavedPick;
  favorites: Favorite;
}

/** Something that an account keeps. */
export type Item = ItemOf[KeptKind];

export function isFavorite(item: Item): item is Favorite {
  return 'playerId' in item;
}

export function kindOf(item: Item): KeptKind {
  return isFavorite(item) ? 'favorites' : 'savedPicks';
}

/** Equal for the same player or outcome, whatever id the server holds it under. */
export function keyOf(item: Item): string {
  return isFavorite(item) ? item.playerId : outcomeKey(item);
}

/** An item in the shape that the free limits count. */
export function withSport<Kept extends Item>(item: Kept): { item: Kept; sport: Sport } {
  return { item, sport: isFavorite(item) ? item.player.sport : item.game.sport };
}
