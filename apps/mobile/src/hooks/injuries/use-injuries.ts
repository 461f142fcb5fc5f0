import type { Injury } from '@overline/core/api/common';
import { getInjuries } from '@overline/core/api/research';
import { TEAMS } from '@overline/core/teams/teams';
import { router } from 'expo-router';
import { z } from 'zod';
import { useSport } from '../../store/preferences';
import { useCall } from '../use-call';
import { useParams } from '../use-params';

export const LISTED_STATUSES = ['Q', 'OUT', 'IR'] as const;

const PARAMS = { team: z.string(), status: z.enum(LISTED_STATUSES) };

interface Filters {
  team?: string;
  status?: (typeof LISTED_STATUSES)[number];
}

type Item =
  { kind: 'team'; id: string; count: number } | { kind: 'player'; id: string; injury: Injury };

const setFilters = (filters: Filters) => router.setParams({ ...filters });

/** The sport's injuries as one list, each team's heading before its players, filtered by the address. */
export function useInjuries() {
  const sport = useSport();
  const { team: asked, status } = useParams(PARAMS);
  const team = TEAMS[sport].find(({ id }) => id === asked);
  const query = useCall(getInjuries, { query: { sport } });
  const groups = (query.data?.teams ?? []).map(({ teamId, injuries }) => ({
    teamId,
    injuries: injuries.filter(({ player }) => !status || player.status === status),
  }));
  const items = groups
    .filter(({ teamId, injuries }) => injuries.length && (!team || teamId === team.id))
    .flatMap(({ teamId, injuries }): Item[] => [
      { kind: 'team', id: teamId, count: injuries.length },
      ...injuries.map((injury): Item => ({ kind: 'player', id: injury.player.id, injury })),
    ]);
  const countOf = (id: string) => groups.find(({ teamId }) => teamId === id)?.injuries.length ?? 0;
  return { query, sport, team, status, items, countOf, setFilters };
}

export type Injuries = ReturnType<typeof useInjuries>;
