import { filled, optional, present, type Row } from '../cells/columns.ts';
import { day, dayAndTime } from '../cells/dates.ts';
import { count, minutes } from '../cells/numbers.ts';
import { flag, oneOf, pairing, personName, position } from '../cells/words.ts';
import type { GameFacts } from '../records.ts';
import { defineFormat } from './format.ts';
import { counts, espnKey, leagueTeam, REGULAR_SEASON, SEASON } from './hoopr.ts';
import { SKIPS } from './skips.ts';

const columns = {
  ...SEASON,
  game_date: filled(day),
  athlete_id: present(espnKey),
  athlete_display_name: present(personName),
  team_abbreviation: present(leagueTeam),
  opponent_team_abbreviation: present(leagueTeam),
  home_away: filled(oneOf({ home: ['home'], away: ['away'] })),
  did_not_play: present(flag),
  minutes: present(minutes),
  points: present(count),
  rebounds: present(count),
  assists: present(count),
  three_point_field_goals_made: present(count),
  free_throws_made: optional(count),
  athlete_position_abbreviation: optional(position('nba')),
  game_date_time: optional(dayAndTime),
  team_score: optional(count),
  opponent_team_score: optional(count),
};

function gameOf(row: Row<typeof columns>, teamId: string, opponentId: string): GameFacts {
  const atHome = row.home_away === 'home';
  return {
    sport: 'nba',
    day: row.game_date,
    ...(atHome ? pairing(teamId, opponentId) : pairing(opponentId, teamId)),
    startAt: row.game_date_time?.day === row.game_date ? row.game_date_time.at : undefined,
    season: row.season,
    regularSeason: row.season_type === REGULAR_SEASON,
    homeScore: atHome ? row.team_score : row.opponent_team_score,
    awayScore: atHome ? row.opponent_team_score : row.team_score,
  };
}

export const hooprBox = defineFormat({
  kind: 'hoopR box scores',
  columns,
  read(row, found) {
    const { team_abbreviation: teamId, opponent_team_abbreviation: opponentId } = row;
    if (!counts(row.season_type) || !teamId || !opponentId) return found.skip(SKIPS.exhibition);
    if (!row.athlete_id || !row.athlete_display_name) return found.skip(SKIPS.noPlayer);
    const place = {
      sport: 'nba',
      kind: 'stats',
      teamId,
      slot: row.game_date,
      edition: '',
    } as const;
    if (!found.has(place)) found.game('box', gameOf(row, teamId, opponentId));
    // `reason` and `active` are often wrong, and 0 minutes can mean a few seconds.
    const played = !row.did_not_play && row.minutes !== undefined;
    const stats = {
      pts: row.points,
      reb: row.rebounds,
      ast: row.assists,
      fg3m: row.three_point_field_goals_made,
      ftm: row.free_throws_made,
    };
    found.playerEntry('stats', place, {
      key: row.athlete_id,
      name: row.athlete_display_name,
      position: row.athlete_position_abbreviation,
      played,
      usage: played ? row.minutes : undefined,
      stats: played ? stats : undefined,
    });
  },
});
