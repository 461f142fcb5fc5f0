import type { PlayerRef } from '@overline/core/api/common';
import { firstOfEach } from '@overline/core/collections';
import type { Sport } from '@overline/core/sports';
import { persistedStore } from '../../store/persisted-store';

const MOST_RECENT = 8;

export type RecentPlayer = Pick<PlayerRef, 'id' | 'sport' | 'name'>;

/** The players last opened from Search, the newest first. */
export const useRecentPlayers = persistedStore<Record<Sport, RecentPlayer[]>>('searches', {
  nfl: [],
  nba: [],
});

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
