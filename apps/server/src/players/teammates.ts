import type { Teammate } from '@overline/core/api/players';
import { depthChart, starters } from '@overline/core/league/depth';
import type { League } from '@overline/core/league/league';
import type { Player } from '@overline/core/league/player';
import { sql } from 'drizzle-orm';
import { LOG_LIMIT, logRows, toLogs, type LogRow } from '../league/read-logs.ts';
import { playerRef } from '../league/refs.ts';
import type { Snapshot } from '../league/snapshots.ts';

const MOST_TEAMMATES = 14;

/** A teammate's first game with the team, and the places in the log of the games that he played. */
interface Spell {
  id: string;
  since: string;
  played: number[] | null;
}

/** A player's log, and which of those games each teammate played or missed, in one query. */
export async function readGamesAndTeammates({ tx }: Snapshot, league: League, player: Player) {
  const teamId = league.teamOf(player) ?? '';
  const lineup = starters(league, teamId);
  const mates = depthChart(league, teamId)
    .filter((mate) => mate !== player)
    .slice(0, MOST_TEAMMATES);
  const { rows } = await tx.execute<{ log: LogRow[] | null; spells: Spell[] | null }>(sql`
    with log as (
      select *, (row_number() over (order by "gameId" desc) - 1)::int as place
      from (${logRows(league.schedule, [player.id])}) own
    ), spells as (
      select player_id as id, min(game_id) as since,
        array_agg(place) filter (where played and place is not null) as played
      from appearances left join log on "gameId" = game_id
      where player_id = any(${sql.param(mates.map(({ id }) => id))}) and team_id = ${teamId}
        and game_id >= (select case when count(*) < ${LOG_LIMIT} then '' else min("gameId") end from log)
      group by player_id
    )
    select (select json_agg(log order by place) from log) as log,
      (select json_agg(spells) from spells) as spells`);
  const games = toLogs(league.schedule, rows[0]?.log ?? []).get(player.id) ?? [];

  const teammates = mates.map((mate): Teammate => {
    const spell = rows[0]?.spells?.find(({ id }) => id === mate.id);
    const played = new Set(spell?.played);
    const together = (present: boolean) =>
      games.flatMap((game, index) => {
        const onTeam = spell && game.teamId === teamId && game.gameId >= spell.since;
        return onTeam && played.has(index) === present ? [index] : [];
      });
    const ref = playerRef(league, mate);
    const out = ref.status === 'OUT' || ref.status === 'IR';
    const starter = lineup.includes(mate);
    return { ...ref, starter, out, with: together(true), without: together(false) };
  });
  return { games, teammates };
}
