import { searchPlayers } from '@overline/core/api/players';
import { otherSport, type Sport } from '@overline/core/sports';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { hrefs } from '../../navigation/hrefs';
import { setSport, useSport } from '../../store/preferences';
import {
  forgetPlayers,
  rememberPlayer,
  useRecentPlayers,
  type RecentPlayer,
} from '../../store/recent-players';
import { useCall } from '../use-call';
import { useDebounced } from '../use-debounced';
import { useOnline } from '../use-online';
import { findCachedPlayers } from './cached-players';

const TYPING_PAUSE = 200;

/** The server's matches; or those on the phone, until it answers and wherever it cannot. */
function useMatches(sport: Sport, typed: string, wanted: boolean) {
  const paused = useDebounced(typed, TYPING_PAUSE) === typed;
  const query = useCall(
    searchPlayers,
    { query: { sport, q: typed } },
    { enabled: wanted && paused, persist: false },
  );
  const players = wanted ? (query.data?.players ?? findCachedPlayers(sport, typed)) : [];
  return { query, players };
}

function openPlayer(player: RecentPlayer): void {
  Keyboard.dismiss();
  rememberPlayer(player);
  router.push(hrefs.player(player.id));
}

/** Players of the chosen sport by name or team, and those of the next games before anything is typed. */
export function usePlayerSearch() {
  const sport = useSport();
  const second = otherSport(sport);
  const [text, setText] = useState('');
  const typed = text.trim();
  const slate = useCall(searchPlayers, { query: { sport } });
  const own = useMatches(sport, typed, typed !== '');
  const offline = !useOnline();
  const unmatched = typed !== '' && !own.players.length && (offline || own.query.isSuccess);
  const other = useMatches(second, typed, unmatched);
  return {
    sport,
    text,
    typed,
    setText,
    // Matches from the phone are as old as the list that most of them came from.
    query: typed && (!offline || own.query.data) ? own.query : slate,
    offline,
    players: typed ? own.players : slate.data?.players,
    recent: useRecentPlayers((held) => held[sport]),
    forgetRecent: () => forgetPlayers(sport),
    elsewhere: { sport: second, players: other.players, go: () => setSport(second) },
    open: openPlayer,
  };
}

export type PlayerSearch = ReturnType<typeof usePlayerSearch>;
