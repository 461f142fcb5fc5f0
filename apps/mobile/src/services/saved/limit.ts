import { router } from 'expo-router';
import { create } from 'zustand';
import { hrefs } from '../../navigation/hrefs';
import { kindOf, withSport, type Item } from './items';

export const LIMIT_REASONS = { savedPicks: 'saved_limit', favorites: 'favorites_limit' } as const;

/** The item that found no free place. It is kept if a plan is bought before the Paywall closes. */
export const useTurnedAway = create<{ item?: Item }>(() => ({}));

export function openLimitPaywall(item: Item): void {
  useTurnedAway.setState({ item });
  router.navigate(hrefs.paywall(LIMIT_REASONS[kindOf(item)], withSport(item).sport));
}
