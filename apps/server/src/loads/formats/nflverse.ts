import { filled, optional, type Cell, type Row } from '../cells/columns.ts';
import { week, year } from '../cells/numbers.ts';
import { footballTeam, text } from '../cells/words.ts';
import { weekSlot, type SetKind } from '../records.ts';

// What nflverse's files have in common.

export const gsisKey: Cell<string> = (id) => `gsis:${text(id)}`;
export const pfrKey: Cell<string> = (id) => `pfr:${text(id)}`;

export const isPreseason = (gameType?: string) => gameType?.toUpperCase() === 'PRE';

export const TEAM_WEEK = {
  season: filled(year),
  week: filled(week),
  team: filled(footballTeam, 'recent_team'),
  game_type: optional(text, 'season_type'),
};

export function teamWeek(kind: SetKind, row: Row<typeof TEAM_WEEK>) {
  const slot = weekSlot(row.season, row.week);
  return { sport: 'nfl' as const, kind, teamId: row.team, slot, edition: '' };
}

export const NAME_PARTS = {
  first_name: optional(text),
  common_first_name: optional(text),
  football_name: optional(text),
  last_name: optional(text),
};

/** His surname after each of his first names. */
export function otherNames(shown: string, row: Row<typeof NAME_PARTS>): string[] {
  const names = [row.first_name, row.common_first_name, row.football_name].flatMap((first) =>
    first && row.last_name ? [`${first} ${row.last_name}`] : [],
  );
  return [...new Set(names)].filter((name) => name !== shown);
}
