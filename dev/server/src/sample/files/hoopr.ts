import { isoMoment } from '@overline/core/time';
import { playerGames, type GameNews, type PlayerGame } from './game-news.ts';
import { csvFile, type SampleFile } from './sample-file.ts';

const REGULAR_SEASON = 2;

function scheduleRow({ fixture, season, postponed, result }: GameNews) {
  const unplayed = postponed ? 'STATUS_POSTPONED' : 'STATUS_SCHEDULED';
  return {
    id: fixture.number,
    date: isoMoment(fixture.startAt),
    season,
    season_type: REGULAR_SEASON,
    neutral_site: fixture.neutral,
    status_type_name: result ? 'STATUS_FINAL' : unplayed,
    home_display_name: fixture.home.name,
    away_display_name: fixture.away.name,
    home_score: result?.home.score ?? 0,
    away_score: result?.away.score ?? 0,
  };
}

function boxRow({ game, venue, team, opponent, athlete, usage, stats }: PlayerGame) {
  return {
    game_id: game.fixture.number,
    season: game.season,
    season_type: REGULAR_SEASON,
    game_date: game.fixture.day,
    athlete_id: athlete.number,
    athlete_display_name: athlete.name,
    athlete_position_abbreviation: athlete.position,
    team_abbreviation: team.abbr,
    opponent_team_abbreviation: opponent.abbr,
    home_away: venue,
    minutes: usage,
    points: stats.pts,
    rebounds: stats.reb,
    assists: stats.ast,
    three_point_field_goals_made: stats.fg3m,
    free_throws_made: stats.ftm,
    did_not_play: false,
  };
}

export function hooprFiles(games: GameNews[]): SampleFile[] {
  return [
    ...csvFile('nba_schedule', games.map(scheduleRow)),
    ...csvFile('player_box', playerGames(games).map(boxRow)),
  ];
}
