import { groupBy } from '@overline/core/collections';
import type { Sport } from '@overline/core/sports';
import { sql } from 'drizzle-orm';
import type { Db } from '../database/database.ts';
import { gameInId } from './matching/game-in-id.ts';

export interface UnmatchedName {
  sport: Sport;
  name: string;
  /** The teams that he may be on, going by the rows that name him. */
  teamIds: string[];
}

/** Rows kept for a game that no file has described yet. */
export interface WaitingRows {
  teamId: string;
  /** A day or a week. */
  slot: string;
  rows: number;
}

export interface Leftovers {
  unmatched: UnmatchedName[];
  waiting: WaitingRows[];
}

/** The teams that every mention shares, or failing that, all of them. */
function likelyTeams(mentions: string[][]): string[] {
  const all = [...new Set(mentions.flat())].sort();
  const shared = all.filter((teamId) => mentions.every((teamIds) => teamIds.includes(teamId)));
  return shared.length ? shared : all;
}

/** All that is loaded but has no player or no game yet. */
export async function readLeftovers(db: Db): Promise<Leftovers> {
  const names = await db.execute<{ sport: Sport; name: string; id: string; quoted: boolean }>(sql`
    select sport, unnest(unmatched) as name, team_id as id, false as quoted
    from source_sets where unmatched <> '{}'
    union
    select split_part(game_id, '-', 1), name, game_id, true from odds_names where player_id is null
    order by sport, name`);
  const waiting = await db.execute<Pick<WaitingRows, keyof WaitingRows>>(sql`
    select team_id as "teamId", slot, sum(json_array_length(entries))::int as rows
    from source_sets where waiting group by slot, team_id order by slot desc, team_id`);
  const unmatched = [...groupBy(names.rows, ({ sport }) => sport)].flatMap(([sport, own]) =>
    [...groupBy(own, ({ name }) => name)].map(([name, mentions]) => ({
      sport,
      name,
      teamIds: likelyTeams(
        mentions.map(({ id, quoted }) => (quoted ? gameInId(id).teamIds : [id])),
      ),
    })),
  );
  return { unmatched, waiting: waiting.rows };
}
