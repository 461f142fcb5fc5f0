import type { Divisions } from './team-row.ts';

export const NBA_DIVISIONS: Divisions = {
  Atlantic: [
    ['BOS', 'Boston', 'Celtics', '#007a33'],
    ['BKN', 'Brooklyn', 'Nets', '#3a3a3a', 'BRK'],
    ['NYK', 'New York', 'Knicks', '#1d428a', 'NY', 'NY Knicks'],
    ['PHI', 'Philadelphia', '76ers', '#006bb6', 'Sixers'],
    ['TOR', 'Toronto', 'Raptors', '#ba0c2f'],
  ],
  Central: [
    ['CHI', 'Chicago', 'Bulls', '#ce1141'],
    ['CLE', 'Cleveland', 'Cavaliers', '#860038', 'Cavs'],
    ['DET', 'Detroit', 'Pistons', '#1d42ba'],
    ['IND', 'Indiana', 'Pacers', '#002d62'],
    ['MIL', 'Milwaukee', 'Bucks', '#00471b'],
  ],
  Southeast: [
    ['ATL', 'Atlanta', 'Hawks', '#c8102e'],
    ['CHA', 'Charlotte', 'Hornets', '#00788c', 'CHO'],
    ['MIA', 'Miami', 'Heat', '#98002e'],
    ['ORL', 'Orlando', 'Magic', '#0b6fb8'],
    ['WAS', 'Washington', 'Wizards', '#002b5c', 'WSH'],
  ],
  Northwest: [
    ['DEN', 'Denver', 'Nuggets', '#0e2240'],
    ['MIN', 'Minnesota', 'Timberwolves', '#236192', 'Wolves'],
    ['OKC', 'Oklahoma City', 'Thunder', '#0072b8'],
    ['POR', 'Portland', 'Trail Blazers', '#c9252b', 'Blazers'],
    ['UTA', 'Utah', 'Jazz', '#4e008e', 'UTAH'],
  ],
  Pacific: [
    ['GSW', 'Golden State', 'Warriors', '#1d4fa8', 'GS'],
    ['LAC', 'Los Angeles', 'Clippers', '#12173f', 'LA Clippers'],
    ['LAL', 'Los Angeles', 'Lakers', '#552583', 'LA Lakers'],
    ['PHX', 'Phoenix', 'Suns', '#b9480f', 'PHO'],
    ['SAC', 'Sacramento', 'Kings', '#5a2d81'],
  ],
  Southwest: [
    ['DAL', 'Dallas', 'Mavericks', '#00538c', 'Mavs'],
    ['HOU', 'Houston', 'Rockets', '#c4122f'],
    ['MEM', 'Memphis', 'Grizzlies', '#4f689b'],
    ['NOP', 'New Orleans', 'Pelicans', '#0c2340', 'NO'],
    ['SAS', 'San Antonio', 'Spurs', '#545b61', 'SA'],
  ],
};
