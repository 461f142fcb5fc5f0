import type { Injury, PlayerRef } from '@overline/core/api/common';
import type { GameSide, Matchup } from '@overline/core/api/games';
import { NOW } from './render-app';

/** Green Bay at Dallas tonight, with Dallas favored by 3. */
export const aGame = (changes: Partial<Matchup> = {}): Matchup => ({
  ...{ id: 'nfl-2027-01-07-dal-gb', sport: 'nfl', awayId: 'nfl-gb', homeId: 'nfl-dal' },
  ...{ day: '2027-01-07', startAt: '2027-01-08T03:30:00.000Z', timeKnown: true, season: 2026 },
  ...{ state: 'scheduled', neutral: false, homeScore: null, awayScore: null },
  ...{ homeSpread: -3, total: 47 },
  awayRecord: { wins: 9, losses: 6, ties: 1 },
  homeRecord: { wins: 8, losses: 8, ties: 0 },
  ...changes,
});

export const aDay = (games: Matchup[]) => ({
  updatedAt: NOW,
  day: '2027-01-07',
  gameDays: ['2027-01-03', '2027-01-07'],
  games: games.map((game, place) => ({ ...game, id: `${game.id}-${place}` })),
});

export const aSide = (teamId: string, changes: Partial<GameSide> = {}): GameSide => ({
  ...{ teamId, games: [], offers: [], injuries: [], players: [] },
  ...{ pointsByPeriod: null, pointsByType: null },
  ...changes,
});

export const aReceiver = (name: string, status: PlayerRef['status'] = 'active'): PlayerRef => ({
  ...{ id: `nfl-${name.toLowerCase().replace(' ', '-')}`, sport: 'nfl', name },
  ...{ teamId: 'nfl-gb', position: 'WR', status },
});

export const anInjury = (changes: Partial<Injury> = {}): Injury => ({
  player: aReceiver('Andre Lomax', 'Q'),
  ...{ designation: 'doubtful', note: 'Right wrist; bursitis', replacement: null },
  ...{ day: '2027-01-06', dated: true },
  ...changes,
});
