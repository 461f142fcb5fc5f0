import { playerRefSchema, sportSchema } from '@overline/core/api/common';
import { firstOfEach } from '@overline/core/collections';
import type { Sport } from '@overline/core/sports';
import { z } from 'zod';
import { persistedStore } from './persisted-store';

const MOST_RECENT = 8;

const playerSchema = playerRefSchema.pick({ id: true, sport: true, name: true });
export type RecentPlayer = z.infer<typeof playerSchema>;
const recentSchema = z.record(sportSchema, z.array(playerSchema));

/** The players last opened from Search, the newest first. */
export const useRecentPlayers = persistedStore('searches', recentSchema, { nfl: [], nba: [] });

export function rememberPlayer({ id, sport, name }: RecentPlayer): void {
  useRecentPlayers.setState((held) => ({
    [sport]: firstOfEach([{ id, sport, name }, ...held[sport]], (player) => player.id).slice(
      0,
      MOST_RECENT,
    ),
  }));
}

export function forgetPlayers(sport: Sport): void {
  useRecentPlayers.setState({ [sport]: [] });
}
