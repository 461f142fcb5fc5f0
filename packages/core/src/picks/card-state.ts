import type { Prop, RankedPick } from '../api/picks.ts';
import { shownState } from '../league/game.ts';
import { outcomeKey } from '../markets.ts';
import { QUOTE_LIFE } from '../odds/boards.ts';

export type CardState = 'open' | 'unavailable' | 'live' | 'awaiting' | 'hit' | 'miss' | 'void';

/** Where a card stands at a moment. The clock alone moves a cached one on. */
export function cardState(card: Prop | RankedPick, at: number): CardState {
  if ('state' in card && card.state !== 'pending') return card.state;
  const game = shownState(card.game.state, Date.parse(card.game.startAt), at);
  if (game === 'postponed') return 'void';
  if (game === 'final') return 'awaiting';
  if (game !== 'scheduled') return game;
  return Date.parse(card.oddsUpdatedAt) < at - QUOTE_LIFE ? 'unavailable' : 'open';
}

export function isUpcoming(state: CardState): state is 'open' | 'unavailable' {
  return state === 'open' || state === 'unavailable';
}

/** A game's total is one outcome but two cards, one for each team's history. */
export function cardKey(card: Prop): string {
  return `${card.subjectId}|${outcomeKey(card)}`;
}

/** The time of the newest odds on these cards, or null with none. */
export function oddsTime(cards: readonly Prop[]): number | null {
  const times = cards.map(({ oddsUpdatedAt }) => Date.parse(oddsUpdatedAt));
  return times.length ? Math.max(...times) : null;
}
