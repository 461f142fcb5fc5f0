import { getGame } from '@overline/core/api/games';
import type { Prop } from '@overline/core/api/picks';
import { getPlayer } from '@overline/core/api/players';
import { cardState, isUpcoming } from '@overline/core/picks/card-state';
import type { SampleWindow } from '@overline/core/samples/sample';
import { MINUTE } from '@overline/core/time';
import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { chartHref } from '../../navigation/chart-href';
import { callQuery, queryClient } from '../../services/query-client';
import { useSavePick } from '../saved/use-save-pick';
import { useServices } from '../use-services';

/** Cards that only scroll past fetch nothing. */
const DWELL = 400;
const FRESH = { staleTime: 5 * MINUTE };

function fetchChart({ player, gameId }: Prop): Promise<void> {
  const input = { params: { id: player?.id ?? gameId } };
  return queryClient.prefetchQuery({ ...callQuery(player ? getPlayer : getGame, input), ...FRESH });
}

let queue = Promise.resolve();

/** Fetches a card's chart ahead of a tap, one card at a time. Returns the way to call it off. */
function prepare(card: Prop): () => void {
  let wanted = true;
  const timer = setTimeout(() => {
    queue = queue.then(() => (wanted && onlineManager.isOnline() ? fetchChart(card) : undefined));
  }, DWELL);
  return () => {
    wanted = false;
    clearTimeout(timer);
  };
}

/** What any list of cards can do with one. */
export function useCardActions() {
  const { clock } = useServices();
  const { isSaved, toggle } = useSavePick();
  const open = useCallback(
    (card: Prop, window: SampleWindow) =>
      router.navigate(chartHref(card, !isUpcoming(cardState(card, clock.now())), window)),
    [clock],
  );
  return { isSaved, toggleSaved: toggle, open, prepare };
}

export type CardActions = ReturnType<typeof useCardActions>;
