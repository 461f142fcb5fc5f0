import { firstOfEach } from '@overline/core/collections';
import type { Athlete } from '../league/rosters.ts';
import { playerGames, type GameNews, type PlayerGame } from './game-news.ts';
import { csvFile, type SampleFile } from './sample-file.ts';

const gsisId = ({ number }: Athlete) => `00-9${String(number).padStart(6, '0')}`;
const pfrId = ({ number }: Athlete) => `Samp${number}`;

function gameRow({ fixture, season, week, result }: GameNews) {
  const { day, time, home, away, neutral } = fixture;
  return {
    game_id: [season, String(week).padStart(2, '0'), away.abbr, home.abbr].join('_'),
    season,
    game_type: 'REG',
    week,
    gameday: day,
    gametime: time,
    away_team: away.abbr,
    away_score: result?.away.score,
    home_team: home.abbr,
    home_score: result?.home.score,
    location: neutral ? 'Neutral' : 'Home',
    spread_line: result && 0 - result.homeSpread,
    total_line: result?.total,
  };
}

function playerRow({ athlete }: PlayerGame) {
  const { name, position } = athlete;
  return { gsis_id: gsisId(athlete), display_name: name, pfr_id: pfrId(athlete), position };
}

function statRow({ game, athlete, team, stats }: PlayerGame) {
  return {
    player_id: gsisId(athlete),
    player_display_name: athlete.name,
    position: athlete.position,
    season: game.season,
    week: game.week,
    team: team.abbr,
    passing_yards: stats.pass_yds,
    passing_tds: stats.pass_td,
    rushing_yards: stats.rush_yds,
    rushing_tds: stats.rush_td,
    receptions: stats.rec,
    receiving_yards: stats.rec_yds,
    receiving_tds: (stats.td ?? 0) - (stats.rush_td ?? 0),
    fg_made: stats.fg_made,
  };
}

function snapRow({ game, athlete, team, usage }: PlayerGame) {
  return {
    season: game.season,
    week: game.week,
    player: athlete.name,
    pfr_player_id: pfrId(athlete),
    position: athlete.position,
    team: team.abbr,
    offense_snaps: usage,
    defense_snaps: 0,
    st_snaps: athlete.position === 'K' ? 9 : 0,
  };
}

export function nflverseFiles(games: GameNews[]): SampleFile[] {
  const played = playerGames(games);
  return [
    ...csvFile('games', games.map(gameRow)),
    ...csvFile('players', firstOfEach(played, ({ athlete }) => athlete).map(playerRow)),
    ...csvFile('stats_player_week', played.map(statRow)),
    ...csvFile('snap_counts', played.map(snapRow)),
  ];
}
