import type { Teammate } from '@overline/core/api/players';
import { depthChart, starters } from '@overline/core/league/depth';
import type { League } from '@overline/core/league/league';
import type { Player } from '@overline/core/league/player';
import { sql } from 'drizzle-orm';
import { logRows, toLogs, type LogRow } from '../league/read-logs.ts';
import { playerRef } from '../league/refs.ts';
import type { Snapshot } from '../league/snapshots.ts';

const MOST_TEAMMATES = 14;

/** A teammate's time with the team: the first game that names him, and those that he played. */
interface Spell {
  id: string;
  since: string;
  played: string[] | null;
}

/** A player's log, and which of those games each teammate played or missed, in one query. */
export async function readGamesAndTeammates({ tx }: Snapshot, league: League, player: Player) {
  const teamId = league.teamOf(player) ?? '';
  const lineup = starters(league, teamId);
  const mates = depthChart(league, teamId)
    .filter((mate) => mate !== player)
    .slice(0, MOST_TEAMMATES);
  const { rows } = await tx.execute<{ log: LogRow[] | null; spells: Spell[] | null }>(sql`
    with log as (${logRows(league.schedule, [player.id])}),
    spells as (
      select player_id as id, min(game_id) as since,
        array_agg(game_id) filter (where played and game_id >= (select min("gameId") from log)) as played
      from appearances
      where player_id = any(${sql.param(mates.map(({ id }) => id))}) and team_id = ${teamId}
      group by player_id
    )
    select (select json_agg(log order by "gameId" desc) from log) as log,
      (select json_agg(spells) from spells) as spells`);
  const games = toLogs(league.schedule, rows[0]?.log ?? []).get(player.id) ?? [];

  const teammates = mates.map((mate): Teammate => {
    const spell = rows[0]?.spells?.find(({ id }) => id === mate.id);
    const played = new Set(spell?.played);
    const together = (present: boolean) =>
      games.flatMap((game, index) => {
        const onTeam = spell && game.teamId === teamId && game.gameId >= spell.since;
        return onTeam && played.has(game.gameId) === present ? [index] : [];
      });
    const ref = playerRef(league, mate);
    const out = ref.status === 'OUT' || ref.status === 'IR';
    const starter = lineup.includes(mate);
    return { ...ref, starter, out, with: together(true), without: together(false) };
  });
  return { games, teammates };
}
