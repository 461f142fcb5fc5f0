import type { Offer, OfferedLine } from '../api/common.ts';
import { involves, opponentOf } from '../league/game.ts';
import { isTeamMarket, MARKETS, type Market, type Terms } from '../markets.ts';
import { mean, median } from '../numbers.ts';
import { hitRate, threshold, type HitRate } from '../samples/hit-rate.ts';
import { WINDOW_SIZES, windowGames, WINDOWS, type SampledGame } from '../samples/sample.ts';
import { seasonOfDay } from '../sports.ts';
import { filteredGames, knownFilters, type ChartFilters } from './filters.ts';
import {
  clamp,
  LINE_STEP,
  lineLimits,
  nearestOffered,
  roundLine,
  validLine,
  type Range,
} from './lines.ts';
import type { ChartSubject } from './subject.ts';

/** `versus` is every game against the next opponent. */
export const CHART_WINDOWS = [...WINDOWS, 'versus', 'all'] as const;
export type ChartWindow = (typeof CHART_WINDOWS)[number];

export interface SampleChoice extends ChartFilters {
  market?: Market;
  window?: ChartWindow;
}

/** What the user has chosen. Whatever is missing, or does not fit the subject, takes its default. */
export type ChartChoice = SampleChoice & Partial<Terms>;

/** The part of a chart that stays the same while its line moves. */
export interface ChartSample {
  subject: ChartSubject;
  market: Market;
  filters: ChartFilters;
  nextOpponent: string | undefined;
  windows: { window: ChartWindow; games: SampledGame[] }[];
  window: ChartWindow;
  /** The chosen window's games, oldest first. */
  bars: SampledGame[];
  average: number | null;
  median: number | null;
  offer: Offer | undefined;
  /** Where the line starts, and returns to. */
  home: { line: number; source: 'book' | 'usual' };
  /** The lines worth sliding through. */
  span: Range;
}

export interface ChartModel {
  sample: ChartSample;
  terms: Terms;
  rate: HitRate;
  /** The offer closest to the terms, which may be the terms themselves. */
  nearest: OfferedLine | undefined;
}

export const valuesOf = (games: readonly SampledGame[]) => games.map(({ value }) => value);

function usualLine(market: Market, values: readonly number[]): number {
  if (market === 'td') return LINE_STEP;
  const usual = threshold(market, median(values.slice(0, WINDOW_SIZES.l10)) ?? 0);
  // At a line of 0 every blank game would be a push, and the few others a perfect record.
  const line = isTeamMarket(market) ? usual : Math.max(usual, LINE_STEP);
  return clamp(roundLine(line), lineLimits(market));
}

/** Filters move neither the starting line nor the slider's ends. */
function linesOf(subject: ChartSubject, market: Market) {
  const values = valuesOf(filteredGames(subject, market, {}));
  const offer = subject.offers.find((offered) => offered.market === market);
  const usual = usualLine(market, values);
  const booked =
    offer?.mainLine ??
    nearestOffered(offer, { side: 'over', line: usual })?.line ??
    subject.closingLines?.[market];
  const home = { line: booked ?? usual, source: booked == null ? 'usual' : 'book' } as const;
  const lines = [
    home.line - 1,
    home.line + 1,
    ...values.map((value) => threshold(market, value)),
    ...(offer?.lines.map(({ line }) => line) ?? []),
  ].map((line) => clamp(roundLine(line), lineLimits(market)));
  return { offer, home, span: { least: Math.min(...lines), most: Math.max(...lines) } };
}

function nextOpponentOf({ game, teamId }: ChartSubject): string | undefined {
  return game && teamId && involves(game, teamId) ? opponentOf(game, teamId) : undefined;
}

export function chartSample(subject: ChartSubject, choice: SampleChoice): ChartSample {
  const market = subject.markets.find((known) => known === choice.market) ?? subject.telling[0];
  const nextOpponent = nextOpponentOf(subject);
  const offered = CHART_WINDOWS.filter((known) => known !== 'versus' || nextOpponent);
  const window = offered.find((known) => known === choice.window) ?? 'l10';
  const opponent = window === 'versus' ? undefined : choice.opponent;
  const filters = knownFilters(subject, { ...choice, opponent });

  const eligible = filteredGames(subject, market, filters);
  const season = filters.before ? seasonOfDay(subject.sport, filters.before) : subject.season;
  const gamesIn = (within: ChartWindow) =>
    within === 'versus'
      ? filteredGames(subject, market, { ...filters, opponent: nextOpponent })
      : windowGames(eligible, within, season);
  const bars = gamesIn(window).reverse();
  return {
    subject,
    market,
    filters,
    nextOpponent,
    windows: offered.map((each) => ({ window: each, games: gamesIn(each) })),
    window,
    bars,
    average: mean(valuesOf(bars)),
    median: median(valuesOf(bars)),
    ...linesOf(subject, market),
  };
}

function chosenLine({ market, offer, home }: ChartSample, line: number | undefined): number {
  if (line === undefined) return home.line;
  // A book's own line stands even where it is not a half.
  if (offer?.lines.some((offered) => offered.line === line)) return line;
  return validLine(market, line) ?? home.line;
}

export function chartModel(sample: ChartSample, choice: ChartChoice): ChartModel {
  const { market, bars, offer } = sample;
  const { sides } = MARKETS[market];
  const side = sides.find((known) => known === choice.side) ?? sides[0] ?? 'over';
  const terms = { market, side, line: chosenLine(sample, choice.line) };
  return {
    sample,
    terms,
    rate: hitRate(valuesOf(bars), terms),
    nearest: nearestOffered(offer, terms),
  };
}
