import type { QueryOf, ResponseOf } from '@overline/core/api/call';
import type { getDefense } from '@overline/core/api/research';
import { depthChart } from '@overline/core/league/depth';
import { opponentOf } from '@overline/core/league/game';
import { teamById } from '@overline/core/teams/teams';
import { currentGameRef, playerRef } from '../league/refs.ts';
import type { Snapshot } from '../league/snapshots.ts';
import { readDefenseTable } from './defense-table.ts';

const MOST_FACING = 5;

export async function defenseView(
  snapshot: Snapshot,
  { sport, position, stat }: QueryOf<typeof getDefense>,
): Promise<ResponseOf<typeof getDefense>> {
  const league = await snapshot.league(sport);
  const { ranks, ...season } = await readDefenseTable(snapshot, league);
  return {
    updatedAt: snapshot.updatedAt(sport),
    ...season,
    ranks: ranks(position, stat).map(({ teamId, ...figures }) => {
      const { id, name, abbr } = teamById(teamId);
      const nextGame = currentGameRef(league, id);
      const facing = (nextGame ? depthChart(league, opponentOf(nextGame, id)) : [])
        .filter((player) => player.position === position)
        .slice(0, MOST_FACING)
        .map((player) => playerRef(league, player));
      return { ...figures, team: { id, name, abbr }, nextGame, facing };
    }),
  };
}
