import type { Favorite, SavedPick } from '@overline/core/api/saved';

const game = {
  id: 'nba-2027-01-07-bos-nyk',
  sport: 'nba',
  day: '2027-01-07',
  startAt: '2027-01-08T00:30:00.000Z',
  timeKnown: true,
  homeId: 'nba-nyk',
  awayId: 'nba-bos',
  neutral: false,
  state: 'scheduled',
  homeScore: null,
  awayScore: null,
} as const;

const player = {
  id: 'nba-1',
  sport: 'nba',
  name: 'Ada Marsh',
  teamId: 'nba-bos',
  position: 'G',
  status: 'active',
} as const;
const createdAt = '2027-01-07T12:00:00.000Z';

export const anId = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export function aSavedPick(changes: Partial<SavedPick> = {}): SavedPick {
  return {
    id: anId(1),
    gameId: game.id,
    subjectId: player.id,
    market: 'pts',
    side: 'over',
    line: 24.5,
    name: player.name,
    game,
    player,
    odds: -108,
    book: 'Harbor',
    offered: true,
    state: 'pending',
    actual: null,
    voidReason: null,
    createdAt,
    ...changes,
  };
}

export function aFavorite(playerId: string = player.id): Favorite {
  return {
    playerId,
    player: { ...player, id: playerId },
    nextGame: game,
    lastGame: null,
    createdAt,
  };
}
