import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll } from 'vitest';

/** A folder that is removed after the file's tests, and a way to save files in it. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'overline-loads-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  let count = 0;
  function save(contents: string | Buffer, name = `file-${++count}`): string {
    const path = join(folder, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, contents);
    return path;
  }
  return { folder, save };
}

export const csv = (...lines: string[]) => `${lines.join('\n')}\n`;

const layout =
  (header: string) =>
  (...rows: string[]) =>
    csv(header, ...rows);

export const nflGames = layout(
  'game_id,season,game_type,week,gameday,gametime,away_team,away_score,home_team,home_score,location,spread_line,total_line',
);
export const nflPlayers = layout(
  'gsis_id,display_name,first_name,last_name,pfr_id,position,latest_team',
);
export const nflStats = layout(
  'player_id,player_display_name,position,season,week,team,receptions,receiving_yards,receiving_tds,rushing_yards,rushing_tds,passing_yards,passing_tds,special_teams_tds',
);
export const nflSnaps = layout(
  'pfr_player_id,player,position,season,week,team,offense_snaps,defense_snaps,st_snaps',
);
export const nflInjuries = layout(
  'gsis_id,full_name,season,week,team,report_status,report_primary_injury',
);
export const nflRosters = layout('gsis_id,full_name,season,week,team,status');
export const nbaSchedule = layout(
  'id,date,season,season_type,type_abbreviation,neutral_site,status_type_name,away_display_name,away_score,home_display_name,home_score,home_linescores',
);
export const nbaBox = layout(
  'athlete_id,athlete_display_name,athlete_position_abbreviation,season,season_type,game_date,team_abbreviation,opponent_team_abbreviation,home_away,team_score,opponent_team_score,did_not_play,minutes,points,rebounds,assists,three_point_field_goals_made',
);
export const nbaReport = layout('Game Date,Team,Player Name,Current Status,Reason,report_date');
export const injuriesSheet = layout('sport,date,team,player,status,note,replacement');
export const aliasesSheet = layout('sport,alias,player,team');

/** A receiver's week: his catches, yards and touchdowns, and nothing else. */
export const catches = (who: string, week: number, team: string, yards: number, touchdowns = 0) =>
  `${who},WR,2026,${week},${team},4,${yards},${touchdowns},0,0,0,0,0`;

interface Quoting {
  start: string;
  home: string;
  away: string;
  updated: string;
  book?: string;
}

/** Each row is `market,label,description,price,point`. */
export function oddsSheet(
  { start, home, away, updated, book = 'draftkings' }: Quoting,
  ...rows: string[]
) {
  return csv(
    'game_id,commence_time,in_play,bookmaker,last_update,home_team,away_team,market,label,description,price,point',
    ...rows.map((row) => `e1,${start},FALSE,${book},${updated},${home},${away},${row}`),
  );
}
