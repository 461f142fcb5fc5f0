import type { Divisions } from './team-row.ts';

export const NFL_DIVISIONS: Divisions = {
  'AFC East': [
    ['BUF', 'Buffalo', 'Bills', '#00338d'],
    ['MIA', 'Miami', 'Dolphins', '#007c85'],
    ['NE', 'New England', 'Patriots', '#002244', 'NWE', 'Pats'],
    ['NYJ', 'New York', 'Jets', '#125740', 'NY Jets'],
  ],
  'AFC North': [
    ['BAL', 'Baltimore', 'Ravens', '#241773', 'BLT'],
    ['CIN', 'Cincinnati', 'Bengals', '#c93e0d'],
    ['CLE', 'Cleveland', 'Browns', '#4d2c07', 'CLV'],
    ['PIT', 'Pittsburgh', 'Steelers', '#8f6a00'],
  ],
  'AFC South': [
    ['HOU', 'Houston', 'Texans', '#03202f', 'HST'],
    ['IND', 'Indianapolis', 'Colts', '#003b75'],
    ['JAX', 'Jacksonville', 'Jaguars', '#006778', 'JAC', 'Jags'],
    ['TEN', 'Tennessee', 'Titans', '#2a70b8'],
  ],
  'AFC West': [
    ['DEN', 'Denver', 'Broncos', '#cc4109'],
    ['KC', 'Kansas City', 'Chiefs', '#c8102e', 'KAN'],
    ['LV', 'Las Vegas', 'Raiders', '#3d4245', 'LVR', 'OAK', 'Oakland Raiders'],
    ['LAC', 'Los Angeles', 'Chargers', '#0073b3', 'LA Chargers', 'SD', 'San Diego Chargers'],
  ],
  'NFC East': [
    ['DAL', 'Dallas', 'Cowboys', '#041e42'],
    ['NYG', 'New York', 'Giants', '#0b2265', 'NY Giants'],
    ['PHI', 'Philadelphia', 'Eagles', '#004c54'],
    ['WAS', 'Washington', 'Commanders', '#5a1414', 'WSH', 'Washington Football Team'],
  ],
  'NFC North': [
    ['CHI', 'Chicago', 'Bears', '#0b162a'],
    ['DET', 'Detroit', 'Lions', '#0076b6'],
    ['GB', 'Green Bay', 'Packers', '#203731', 'GNB'],
    ['MIN', 'Minnesota', 'Vikings', '#4f2683'],
  ],
  'NFC South': [
    ['ATL', 'Atlanta', 'Falcons', '#a71930'],
    ['CAR', 'Carolina', 'Panthers', '#0077b5'],
    ['NO', 'New Orleans', 'Saints', '#7d6a3c', 'NOR'],
    ['TB', 'Tampa Bay', 'Buccaneers', '#b5121b', 'TAM', 'Bucs'],
  ],
  'NFC West': [
    ['ARI', 'Arizona', 'Cardinals', '#97233f', 'ARZ', 'AZ'],
    ['LAR', 'Los Angeles', 'Rams', '#003594', 'LA', 'LA Rams', 'STL', 'St. Louis Rams'],
    ['SF', 'San Francisco', '49ers', '#aa0000', 'SFO', 'Niners'],
    ['SEA', 'Seattle', 'Seahawks', '#002a5c'],
  ],
};
