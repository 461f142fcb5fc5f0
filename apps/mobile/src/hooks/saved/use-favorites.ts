import type { Favorite } from '@overline/core/api/saved';
import type { Sport } from '@overline/core/sports';
import { useMemo } from 'react';
import { useKept } from './use-kept';

export function useFavorites(sport: Sport): Favorite[] {
  const { items } = useKept('favorites');
  return useMemo(() => items.filter(({ player }) => player.sport === sport), [items, sport]);
}
