import type { Stats } from '../markets.ts';
import type { Sport } from '../sports.ts';

export interface Player {
  id: string;
  sport: Sport;
  name: string;
  position: string | null;
  /** His team in an undated list of players. Used only while no dated row places him. */
  listedTeamId: string | null;
  /** Set where he proved to be another player, to whom his id now leads. */
  mergedInto: string | null;
}

/** A player's row in one game's box score. */
export interface Appearance {
  playerId: string;
  gameId: string;
  teamId: string;
  played: boolean;
  /** Minutes in basketball; snaps on offense or defense in football. */
  usage: number | null;
  stats: Stats;
}

/** `assigned` is a G League absence, and `released` a weekly roster's cut or retired player. */
export const DESIGNATIONS = [
  'active',
  'questionable',
  'doubtful',
  'out',
  'reserve',
  'assigned',
  'released',
] as const;
export type Designation = (typeof DESIGNATIONS)[number];

export const LISTING_SOURCES = ['roster', 'report', 'sheet'] as const;

/** What one weekly roster, injury report or plain sheet says of one player. */
export interface Listing {
  playerId: string;
  teamId: string;
  source: (typeof LISTING_SOURCES)[number];
  /** It speaks for the team's first game on or after this day. */
  forDay: string;
  /** Null for football's weekly reports and rosters, which carry no date. */
  reportedAt: number | null;
  designation: Designation;
  note: string | null;
  replacementId: string | null;
}

export const STATUSES = ['active', 'Q', 'OUT', 'IR'] as const;
export type Status = (typeof STATUSES)[number];

export const STATUS_OF: Record<Designation, Status> = {
  active: 'active',
  questionable: 'Q',
  doubtful: 'Q',
  out: 'OUT',
  reserve: 'IR',
  assigned: 'active',
  released: 'active',
};
