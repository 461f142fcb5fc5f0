import type { Call, ResponseOf } from '@overline/core/api/call';
import type { PlayerRef } from '@overline/core/api/common';
import { getGame } from '@overline/core/api/games';
import { getPicks } from '@overline/core/api/picks';
import { getPlayer, searchPlayers } from '@overline/core/api/players';
import { getInjuries } from '@overline/core/api/research';
import { getFavorites } from '@overline/core/api/saved';
import { firstOfEach } from '@overline/core/collections';
import { matcherFor } from '@overline/core/league/search';
import { foldName } from '@overline/core/names';
import type { Sport } from '@overline/core/sports';
import { teamById } from '@overline/core/teams/teams';
import { queryClient } from '../../services/query-client';

function answersTo<C extends Call>(call: C): ResponseOf<C>[] {
  return queryClient
    .getQueriesData<ResponseOf<C>>({ queryKey: [call.path] })
    .flatMap(([, answer]) => (answer ? [answer] : []));
}

/** Searches the players in whatever answers the phone holds. */
export function findCachedPlayers(sport: Sport, typed: string): PlayerRef[] {
  const known = [
    ...answersTo(searchPlayers).flatMap(({ players }) => players),
    ...answersTo(getPlayer).map(({ player, nextGame }) => ({ ...player, nextGame })),
    ...answersTo(getGame).flatMap(({ home, away }) => [...home.players, ...away.players]),
    ...answersTo(getPicks).flatMap(({ picks }) => picks.flatMap(({ player }) => player ?? [])),
    ...answersTo(getFavorites).flatMap(({ favorites }) => favorites.map(({ player }) => player)),
    ...answersTo(getInjuries).flatMap(({ teams }) =>
      teams.flatMap(({ injuries }) => injuries.map(({ player }) => player)),
    ),
  ].filter((player) => player.sport === sport);
  const match = matcherFor(typed);
  return firstOfEach(known, ({ id }) => id)
    .flatMap((player) => {
      const distance = match(
        foldName(player.name),
        player.teamId ? teamById(player.teamId) : undefined,
      );
      return distance === null ? [] : { player, distance };
    })
    .sort((a, b) => a.distance - b.distance)
    .map(({ player }) => player);
}
