import type { ResponseOf } from '@overline/core/api/call';
import type { Injury } from '@overline/core/api/common';
import type { getInjuries } from '@overline/core/api/research';
import { depthChart } from '@overline/core/league/depth';
import type { League } from '@overline/core/league/league';
import { compareNames } from '@overline/core/names';
import { SPORTS, type Sport } from '@overline/core/sports';
import { TEAMS } from '@overline/core/teams/teams';
import { injuryOf } from '../league/refs.ts';
import type { Snapshot } from '../league/snapshots.ts';

/** This week's news before injured reserve, and the players whom props are on before the rest. */
export function teamInjuries(league: League, teamId: string): Injury[] {
  const onReserve = ({ designation }: Injury) => Number(designation === 'reserve');
  const byName = league.squad(teamId).toSorted((a, b) => compareNames(a.name, b.name));
  return [...new Set([...depthChart(league, teamId), ...byName])]
    .flatMap((player) => injuryOf(league, player) ?? [])
    .sort((a, b) => onReserve(a) - onReserve(b));
}

export async function injuriesView(
  snapshot: Snapshot,
  sport: Sport | undefined,
): Promise<ResponseOf<typeof getInjuries>> {
  const teams = [];
  for (const one of sport ? [sport] : SPORTS) {
    const league = await snapshot.league(one);
    for (const { id } of TEAMS[one].toSorted((a, b) => compareNames(a.name, b.name))) {
      const injuries = teamInjuries(league, id);
      if (injuries.length) teams.push({ teamId: id, injuries });
    }
  }
  return { updatedAt: snapshot.updatedAt(sport), teams };
}
