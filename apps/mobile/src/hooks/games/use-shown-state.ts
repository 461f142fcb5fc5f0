import type { GameRef } from '@overline/core/api/common';
import { shownState } from '@overline/core/league/game';
import { useNow } from '../use-now';

/** A game's state as of this minute, however old the answer that it came in. */
export function useShownState({ state, startAt }: GameRef) {
  return shownState(state, Date.parse(startAt), useNow());
}
