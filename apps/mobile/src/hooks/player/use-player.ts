import type { ResponseOf } from '@overline/core/api/call';
import { getPlayer } from '@overline/core/api/players';
import { standingOffers } from '@overline/core/chart/lines';
import { tellingMarkets, type ChartSubject } from '@overline/core/chart/subject';
import { marketsFor } from '@overline/core/markets';
import { useMemo } from 'react';
import { useCall } from '../use-call';
import { useNow } from '../use-now';

export type PlayerData = ResponseOf<typeof getPlayer>;

function subjectOf(data: PlayerData, now: number): ChartSubject {
  const { player, season, games, teammates, nextGame, offers } = data;
  return {
    sport: player.sport,
    season,
    log: games,
    markets: marketsFor(player.sport, player.position),
    telling: tellingMarkets(player, games, offers),
    teamId: player.teamId,
    teammates,
    game: nextGame,
    offers: standingOffers(offers, nextGame, now),
  };
}

/** The one request behind the Player screen, with its answer as the subject of a chart. */
export function usePlayer(id: string) {
  const query = useCall(getPlayer, { params: { id } });
  const { data } = query;
  const now = useNow();
  return { query, subject: useMemo(() => data && subjectOf(data, now), [data, now]) };
}
