import type { Market } from '../markets.ts';
import { marketValue, type LogEntry } from './log.ts';

export const WINDOWS = ['l5', 'l10', 'l20', 'season'] as const;
export type SampleWindow = (typeof WINDOWS)[number];

export const WINDOW_SIZES = { l5: 5, l10: 10, l20: 20, all: Infinity };

export interface SampleFilters {
  /** A neutral-site game is neither. */
  venue?: 'home' | 'away';
  opponentId?: string;
  /** The least minutes or snaps. */
  minUsage?: number;
  /** Only these games: those with a teammate, say, or without him. */
  gameIds?: ReadonlySet<string>;
  /** Only games before this day: the history that a pick on that day was ranked by. */
  before?: string;
}

export interface SampledGame {
  entry: LogEntry;
  value: number;
}

/** A market's values, newest first. The first `seasonGames` of them are this season's. */
export interface History {
  values: number[];
  seasonGames: number;
}

function passes(entry: LogEntry, filters: SampleFilters): boolean {
  const { venue, opponentId, minUsage, gameIds, before } = filters;
  return (
    (!venue || entry.venue === venue) &&
    (!opponentId || entry.opponentId === opponentId) &&
    (!minUsage || (entry.usage ?? 0) >= minUsage) &&
    (!gameIds || gameIds.has(entry.gameId)) &&
    (!before || entry.day < before)
  );
}

/** The games that pass the filters and have a value in the market, newest first. */
export function eligibleGames(
  log: readonly LogEntry[],
  market: Market,
  filters: SampleFilters = {},
): SampledGame[] {
  const games: SampledGame[] = [];
  for (const entry of log) {
    const value = marketValue(market, entry);
    if (value !== null && passes(entry, filters)) games.push({ entry, value });
  }
  return games;
}

function countSeason(games: readonly SampledGame[], season: number): number {
  return games.filter(({ entry }) => entry.season === season).length;
}

function windowSize(window: SampleWindow | 'all', seasonGames: number): number {
  return window === 'season' ? seasonGames : WINDOW_SIZES[window];
}

/** The eligible games inside a window. Pushes stay in it, and drop out of its hit rate. */
export function windowGames(
  games: readonly SampledGame[],
  window: SampleWindow | 'all',
  season: number,
): SampledGame[] {
  return games.slice(0, windowSize(window, countSeason(games, season)));
}

/** Just enough of the eligible games for a card to show any window. */
export function historyOf(games: readonly SampledGame[], season: number): History {
  const seasonGames = countSeason(games, season);
  const kept = games.slice(0, Math.max(seasonGames, WINDOW_SIZES.l20));
  return { values: kept.map(({ value }) => value), seasonGames };
}

export function windowValues({ values, seasonGames }: History, window: SampleWindow): number[] {
  return values.slice(0, windowSize(window, seasonGames));
}
