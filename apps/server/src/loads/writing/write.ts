import type { Sport } from '@overline/core/sports';
import type { Tx } from '../../database/database.ts';
import type { Tally } from './tally.ts';

/** One file's records of one sport, on their way into the database. */
export interface Write {
  tx: Tx;
  sport: Sport;
  fileName: string;
  loadedAt: number;
  tally: Tally;
}

/** A team on a day or in a week. */
export interface TeamSlot {
  teamId: string;
  slot: string;
}

export const slotKey = ({ teamId, slot }: TeamSlot) => `${teamId}|${slot}`;

export function bothTeams(game: { homeId: string; awayId: string; day: string }): TeamSlot[] {
  return [game.homeId, game.awayId].map((teamId) => ({ teamId, slot: game.day }));
}
