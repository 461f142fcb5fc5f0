import type { Designation } from '@overline/core/league/player';
import type { Market, Stats } from '@overline/core/markets';
import type { PricedLine } from '@overline/core/odds/boards';
import type { Sport } from '@overline/core/sports';

// What every reader turns its file into. A field that is absent says nothing.

/** For each field of a game, an earlier source beats a later one. */
export const GAME_SOURCES = ['sheet', 'schedule', 'box', 'odds'] as const;
export type GameSource = (typeof GAME_SOURCES)[number];

export interface GameFacts {
  sport: Sport;
  day: string;
  homeId: string;
  awayId: string;
  startAt?: number;
  season?: number;
  regularSeason?: boolean;
  neutral?: boolean;
  state?: 'open' | 'final' | 'postponed';
  homeScore?: number;
  awayScore?: number;
  homeFirstHalf?: number;
  homeSecondHalf?: number;
  awayFirstHalf?: number;
  awaySecondHalf?: number;
  homeSpread?: number;
  total?: number;
  /** The newest update in the odds file that says this. */
  quotedAt?: number;
}

export interface GameRecord {
  gameId: string;
  source: GameSource;
  /** A schedule's own id for the game, which stays when the game moves to another day. */
  publisherId: string | null;
  /** Football's files name a game by team and week. */
  week: string | null;
  facts: GameFacts;
}

/** A player is shown by the name in the earliest of these that has him. */
export const PLAYER_SOURCES = ['list', 'stats', 'roster', 'report', 'sheet'] as const;

export interface PlayerFacts {
  name: string;
  otherNames?: string[];
  position?: string;
  /** The id that snap counts know him by. */
  snapKey?: string;
  listedTeamId?: string;
  /** The seasons in which rows place him on each team. */
  seasons: Record<string, number[]>;
  /** The days of his typed box scores, which tell namesakes from a traded player. */
  days?: string[];
}

export interface PlayerRecord {
  sport: Sport;
  /** A publisher's id for him, or for a typed row, his team and name. */
  key: string;
  source: (typeof PLAYER_SOURCES)[number];
  facts: PlayerFacts;
}

export interface AliasRecord {
  sport: Sport;
  alias: string;
  /** Empty where the alias holds on every team. */
  teamId: string;
  player: string;
}

/** For each field of a box score, a later kind beats an earlier one. */
export const BOX_KINDS = ['snaps', 'stats', 'typed'] as const;
export type SetKind = (typeof BOX_KINDS)[number] | 'roster' | 'report' | 'sheet';

/** One player's row in a box score, roster or injury report. */
export interface Entry {
  key?: string;
  name: string;
  position?: string;
  played?: boolean;
  usage?: number;
  stats?: Stats;
  designation?: Designation;
  note?: string;
  replacement?: string;
}

/** Names all that one kind of file says of one team on one day, or in one week. */
export interface SetKey {
  kind: SetKind;
  teamId: string;
  /** A day or a week. */
  slot: string;
  /** When a report was made, where a team can have several for one game. Otherwise empty. */
  edition: string;
}

export interface SetRecord extends SetKey {
  sport: Sport;
  entries: Entry[];
}

export interface BoardRecord {
  gameId: string;
  market: Market;
  alternate: boolean;
  book: string;
  updatedAt: number;
  lines: Record<string, PricedLine[]>;
}

/** All that one file says of one sport. */
export interface Records {
  sport: Sport;
  games: GameRecord[];
  players: PlayerRecord[];
  aliases: AliasRecord[];
  sets: SetRecord[];
  boards: BoardRecord[];
}

export const weekSlot = (season: number, week: number) => `${season} week ${week}`;
export const isWeek = (slot: string) => slot.includes('week');
export const setId = ({ kind, teamId, slot, edition }: SetKey) =>
  `${kind}|${teamId}|${slot}|${edition}`;
export const entryId = ({ key, name }: Entry) => key ?? name;
export const boardId = (board: Omit<BoardRecord, 'lines'>) =>
  `${board.gameId}|${board.market}|${board.alternate}|${board.book}|${board.updatedAt}`;

/** A typed row adds its cells to the one before, where a publisher's replaces it. */
export const isTyped = (kind: SetKind) => kind === 'typed' || kind === 'sheet';
