import { getDefense, type DefenseRow } from '@overline/core/api/research';
import { POSITION_MARKETS, type Market } from '@overline/core/markets';
import { mean } from '@overline/core/numbers';
import { isPosition, POSITIONS, type Position, type Sport } from '@overline/core/sports';
import { TEAMS } from '@overline/core/teams/teams';
import { router } from 'expo-router';
import { z } from 'zod';
import { useSport } from '../../store/preferences';
import { useCall } from '../use-call';
import { useParams } from '../use-params';

const PARAMS = { position: z.string(), stat: z.string(), order: z.literal('most') };

/** Every team of the sport: the ranked ones in order, then those of which nothing is loaded. */
function tableOf(sport: Sport, ranks: readonly DefenseRow[], mostFirst: boolean) {
  if (!ranks.length) return [];
  const ranked = ranks.map((row) => ({ teamId: row.team.id, row }));
  const unranked = TEAMS[sport]
    .filter(({ id }) => !ranked.some(({ teamId }) => teamId === id))
    .map(({ id }) => ({ teamId: id, row: null }));
  return [...(mostFirst ? ranked.reverse() : ranked), ...unranked];
}

/** The ranking that the address names. A choice that the sport or position lacks gives way. */
export function useDefense() {
  const sport = useSport();
  const { position: asked = null, stat: askedStat, order } = useParams(PARAMS);
  const position = isPosition(sport, asked) ? asked : POSITIONS[sport][0];
  const stats = POSITION_MARKETS[position];
  const stat = stats.reduce((first, other) => (other === askedStat ? other : first));
  const query = useCall(getDefense, { query: { sport, position, stat } });
  const ranks = query.data?.ranks ?? [];
  const allowed = ranks.map(({ avgAllowed }) => avgAllowed);
  const mostFirst = order === 'most';
  return {
    query,
    sport,
    position,
    stat,
    stats,
    mostFirst,
    table: tableOf(sport, ranks, mostFirst),
    league: { teams: ranks.length, average: mean(allowed) ?? 0, most: Math.max(0, ...allowed) },
    setPosition: (next: Position) => router.setParams({ position: next }),
    setStat: (next: Market) => router.setParams({ stat: next }),
    turnOver: () => router.setParams({ order: mostFirst ? undefined : 'most' }),
  };
}

export type Defense = ReturnType<typeof useDefense>;
