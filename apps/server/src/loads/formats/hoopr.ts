import { teamsNamed } from '@overline/core/teams/teams';
import { filled, type Cell } from '../cells/columns.ts';
import { text } from '../cells/words.ts';
import { whole, year } from '../cells/numbers.ts';

// What hoopR's files have in common.

export const SEASON = { season: filled(year), season_type: filled(whole(1, 9)) };

export const REGULAR_SEASON = 2;
const PLAYOFFS = 3;
const PLAY_IN = 5;

export const counts = (seasonType: number) =>
  [REGULAR_SEASON, PLAYOFFS, PLAY_IN].includes(seasonType);

/** Nothing for an All-Star side, a visiting club or a playoff place still to be decided. */
export const leagueTeam: Cell<string | undefined> = (name) => teamsNamed('nba', name)[0]?.id;

/** pandas saves a whole number as 12.0. */
export const espnKey: Cell<string> = (id) => `espn:${text(id).replace(/\.0$/, '')}`;
