import type { PlayerRef } from '@overline/core/api/common';
import { isoMoment } from '@overline/core/time';
import { useMemo } from 'react';
import { keepItem, removeItem } from '../../services/saved/keep';
import { useKept } from './use-kept';

export function useFavorite() {
  const { byKey } = useKept('favorites');
  return useMemo(
    () => ({
      isFavorite: (playerId: string) => byKey.has(playerId),
      toggle: (player: PlayerRef): void => {
        const starred = byKey.get(player.id);
        if (starred) return removeItem(starred);
        const createdAt = isoMoment(Date.now());
        keepItem({ playerId: player.id, player, nextGame: null, lastGame: null, createdAt });
      },
    }),
    [byKey],
  );
}
