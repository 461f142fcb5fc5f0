import type { Sport } from '../sports.ts';
import { HOUR } from '../time.ts';

export const GAME_STATES = ['scheduled', 'live', 'final', 'postponed'] as const;
export type GameState = (typeof GAME_STATES)[number];

export const VENUES = ['home', 'away', 'neutral'] as const;
export type Venue = (typeof VENUES)[number];

/** All that has been loaded about a game, whatever the moment. */
export interface Game {
  id: string;
  sport: Sport;
  day: string;
  startAt: number;
  /** False where no file gave a time, and `startAt` is assumed. */
  timeKnown: boolean;
  season: number;
  /** False for playoffs, play-in and the Cup final, which stay out of a team's record. */
  regularSeason: boolean;
  homeId: string;
  awayId: string;
  neutral: boolean;
  ending: 'final' | 'postponed' | null;
  /** The real time at which the ending was first loaded. */
  endingLoadedAt: number | null;
  homeScore: number | null;
  awayScore: number | null;
  homeFirstHalf: number | null;
  homeSecondHalf: number | null;
  awayFirstHalf: number | null;
  awaySecondHalf: number | null;
  /** The closing lines: the loaded ones, or else the last main lines before the start. */
  homeSpread: number | null;
  total: number | null;
  /** A publisher's box score names everyone who played (in football, with its snap counts). */
  fullBox: boolean;
}

/** A game is its sport, day and two teams. Within a sport, ids sort by day. */
export function gameId(sport: Sport, day: string, teamIds: readonly [string, string]): string {
  const letters = teamIds.map((id) => id.slice(sport.length + 1)).sort();
  return [sport, day, ...letters].join('-');
}

const RESULT_DELAY = 4 * HOUR;

/** How long a game without a result reads as live, before it reads "Awaiting result". */
export const LIVE_SPAN = 5 * HOUR;

/** When the result or postponement begins to count. */
export function endsAt(game: Game): number {
  if (!game.ending) return Infinity;
  const latest = game.startAt + (game.ending === 'final' ? RESULT_DELAY : 0);
  return Math.min(game.endingLoadedAt ?? Infinity, latest);
}

export function gameState(game: Game, at: number): GameState {
  if (game.ending && endsAt(game) <= at) return game.ending;
  return game.startAt <= at ? 'live' : 'scheduled';
}

/** Carries a state forward by the clock alone, so that a cached game still reads right. */
export function shownState(state: GameState, startAt: number, at: number): GameState | 'awaiting' {
  if (state === 'final' || state === 'postponed') return state;
  if (at >= startAt + LIVE_SPAN) return 'awaiting';
  return at >= startAt ? 'live' : state;
}

type Pairing = Pick<Game, 'homeId' | 'awayId'>;

export function involves(game: Pairing, teamId: string | null): boolean {
  return game.homeId === teamId || game.awayId === teamId;
}

export function opponentOf(game: Pairing, teamId: string): string {
  return game.homeId === teamId ? game.awayId : game.homeId;
}

export function venueOf(game: Pairing & Pick<Game, 'neutral'>, teamId: string): Venue {
  if (game.neutral) return 'neutral';
  return game.homeId === teamId ? 'home' : 'away';
}

/** The home team's spread as the books write it for this team. */
export function spreadFor(game: Pairing, teamId: string, homeSpread: number | null): number | null {
  if (homeSpread === null) return null;
  return game.homeId === teamId ? homeSpread : 0 - homeSpread;
}
