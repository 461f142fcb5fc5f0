import type { GameRef, Offer, OfferedLine } from '../api/common.ts';
import { shownState } from '../league/game.ts';
import type { Market, Terms } from '../markets.ts';
import { QUOTE_LIFE } from '../odds/boards.ts';
import { judge } from '../samples/hit-rate.ts';

export const LINE_STEP = 0.5;

export interface Range {
  least: number;
  most: number;
}

export function clamp(value: number, { least, most }: Range): number {
  return Math.min(most, Math.max(least, value));
}

export function roundLine(value: number): number {
  // Adding zero turns −0 into 0.
  return Math.round(value / LINE_STEP) * LINE_STEP + 0;
}

export function lineLimits(market: Market): Range {
  if (market === 'moneyline') return { least: 0, most: 0 };
  return market === 'spread' ? { least: -99.5, most: 99.5 } : { least: 0, most: 999.5 };
}

/** The nearest half, or null where the market has no such line. */
export function validLine(market: Market, value: number): number | null {
  const line = roundLine(value);
  return line === clamp(line, lineLimits(market)) ? line : null;
}

/** Reads a typed line: "24.5", "24,5", "+3", "−3.5", or "PK" for an even spread. */
export function parseLine(market: Market, typed: string): number | null {
  const text = typed.trim().replace(',', '.').replace(/^[−–]/, '-');
  if (market === 'spread' && text.toUpperCase() === 'PK') return 0;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text) ? validLine(market, Number(text)) : null;
}

/** The closest line on offer, on the same side where it has any. A tie goes to the main line. */
export function nearestOffered(
  offer: Offer | undefined,
  { side, line }: Omit<Terms, 'market'>,
): OfferedLine | undefined {
  const otherSide = (offered: OfferedLine) => Number(offered.side !== side);
  const distance = (offered: OfferedLine) => Math.abs(offered.line - line);
  const alternate = (offered: OfferedLine) => Number(offered.line !== offer?.mainLine);
  return [...(offer?.lines ?? [])].sort(
    (a, b) =>
      otherSide(a) - otherSide(b) || distance(a) - distance(b) || alternate(a) - alternate(b),
  )[0];
}

/** Of a cached answer's offers, those that have not gone stale or closed with the game's start. */
export function standingOffers(
  offers: readonly Offer[],
  game: GameRef | null,
  at: number,
): Offer[] {
  if (!game || shownState(game.state, Date.parse(game.startAt), at) !== 'scheduled') return [];
  return offers.filter(({ oddsUpdatedAt }) => Date.parse(oddsUpdatedAt) >= at - QUOTE_LIFE);
}

const STANDINGS = { hit: 'above', miss: 'below', push: 'push' } as const;
export type Standing = (typeof STANDINGS)[keyof typeof STANDINGS];

/** Where a value stands against the line, whichever side is chosen. */
export function standingOf(value: number, { market, line }: Terms): Standing {
  return STANDINGS[judge(value, { market, line, side: 'over' })];
}
