import type { Prop } from '@overline/core/api/picks';
import type { League } from '@overline/core/league/league';
import type { Outcome } from '@overline/core/markets';
import { marketChance, type Price } from '@overline/core/odds/best-odds';
import type { Quote } from '@overline/core/odds/quotes';
import type { Candidate } from '@overline/core/picks/candidates';
import { cautionFor, type Caution } from '@overline/core/picks/caution';
import { hitRate } from '@overline/core/samples/hit-rate';
import { windowValues, type History } from '@overline/core/samples/sample';
import { isoMoment } from '@overline/core/time';
import { outcomeRef } from '../league/refs.ts';

/** An outcome with the figures that its card shows. */
export interface Card extends Outcome {
  odds: number;
  book: string;
  oddsUpdatedAt: number;
  marketChance: number | null;
  history: History;
  caution: Caution | null;
}

export function priceFigures({ side, line }: Outcome, price: Price, quotes: readonly Quote[]) {
  const { odds, book, updatedAt } = price;
  return { odds, book, oddsUpdatedAt: updatedAt, marketChance: marketChance(quotes, side, line) };
}

export function cardOf(league: League, candidate: Candidate): Card {
  const { gameId, subjectId, market, side, line, history, price, quotes } = candidate;
  return {
    ...{ gameId, subjectId, market, side, line, history },
    ...priceFigures(candidate, price, quotes),
    caution: cautionFor(league, candidate),
  };
}

export function propView(league: League, card: Card): Prop {
  const { odds, book, marketChance, history, caution } = card;
  const { hitCount, sample } = hitRate(windowValues(history, 'l10'), card);
  return {
    ...outcomeRef(league, card),
    ...{ odds, book, hitCount, sample, marketChance, history, caution },
    oddsUpdatedAt: isoMoment(card.oddsUpdatedAt),
  };
}
