import type { SavedPick } from '@overline/core/api/saved';
import { outcomeKey, type Outcome } from '@overline/core/markets';
import { isoMoment } from '@overline/core/time';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { keepItem, removeItem } from '../../services/saved/keep';
import { explainRefusal } from '../../services/saved/messages';
import { useKept } from './use-kept';

type PricedOutcome = Outcome & Pick<SavedPick, 'name' | 'game' | 'player' | 'odds' | 'book'>;

/** The pick as it is shown until the server has priced it. */
function draftPick(offer: PricedOutcome): SavedPick {
  const { gameId, subjectId, market, side, line, name, game, player, odds, book } = offer;
  return {
    ...{ gameId, subjectId, market, side, line, name, game, player, odds, book },
    id: randomUUID(),
    state: 'pending',
    actual: null,
    voidReason: null,
    offered: true,
    createdAt: isoMoment(Date.now()),
  };
}

export function useSavePick() {
  const { byKey } = useKept('savedPicks');
  return useMemo(
    () => ({
      isSaved: (outcome: Outcome) => byKey.has(outcomeKey(outcome)),
      toggle: (offer: PricedOutcome): void => {
        const saved = byKey.get(outcomeKey(offer));
        if (saved) return removeItem(saved);
        const item = draftPick(offer);
        if (offer.game.state === 'scheduled') return keepItem(item);
        const code = offer.game.state === 'postponed' ? 'line_unavailable' : 'game_started';
        explainRefusal({ action: 'add', item }, { code });
      },
    }),
    [byKey],
  );
}
