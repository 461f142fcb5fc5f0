import { countedItems } from '@overline/core/accounts/gating';
import { withSport, type Item } from '../../services/saved/items';
import { useUnlockedSports } from '../use-access';

/** Those of the items that take up the free plan's places. */
export function useFreePlaces(items: readonly Item[]): Item[] {
  return countedItems(items.map(withSport), useUnlockedSports()).map(({ item }) => item);
}
