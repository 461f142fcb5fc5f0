import { randomUUID } from 'node:crypto';
import type { RankedPick } from '@overline/core/api/picks';
import type { ShownList } from '@overline/core/picks/list-state';
import { NOW } from './render-app';

export const aRecord = (hits: number, misses: number, breakEven: number | null = 0.52) => ({
  hits,
  misses,
  voids: 0,
  pending: 0,
  breakEven,
});

type Changes = Partial<Omit<RankedPick, 'game'>> & { game?: Partial<RankedPick['game']> };

/** Tonight's over, which hit in 4 of the last 5 games and 8 of the last 10. */
export function aPick(name: string, { game, ...changes }: Changes = {}): RankedPick {
  const subjectId = `nba-${name.toLowerCase().replace(' ', '-')}`;
  const gameId = 'nba-2027-01-07-bos-nyk';
  return {
    ...{ id: randomUUID(), rank: 1, gameId, subjectId, name },
    ...{ market: 'pts', side: 'over', line: 24.5, hitCount: 8, sample: 10 },
    ...{ odds: -110, book: 'Harbor', oddsUpdatedAt: '2027-01-07T14:00:00.000Z', marketChance: 0.5 },
    ...{ state: 'pending', actual: null, voidReason: null, caution: null },
    history: { values: [30, 20, 25, 26, 27, 28, 19, 31, 32, 33, 10, 11], seasonGames: 3 },
    player: {
      id: subjectId,
      sport: 'nba',
      name,
      teamId: 'nba-bos',
      position: 'G',
      status: 'active',
    },
    game: {
      ...{ id: gameId, sport: 'nba', homeId: 'nba-nyk', awayId: 'nba-bos', neutral: false },
      ...{ day: '2027-01-07', startAt: '2027-01-08T00:30:00.000Z', timeKnown: true },
      ...{ state: 'scheduled', homeScore: null, awayScore: null },
      ...game,
    },
    ...changes,
  };
}

export const aList = (picks: RankedPick[], changes: Partial<ShownList> = {}): ShownList => ({
  updatedAt: NOW,
  day: '2027-01-07',
  picks,
  lockedCount: 0,
  open: picks.some(({ game }) => game.state === 'scheduled'),
  nextGameAt: '2027-01-09T00:30:00.000Z',
  seasonOver: false,
  monthRecord: aRecord(54, 46),
  ...changes,
});
