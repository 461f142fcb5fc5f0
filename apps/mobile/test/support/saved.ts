import type { Favorite, SavedPick } from '@overline/core/api/saved';
import { aPick } from './picks';

const pick = aPick('Ada Marsh');
const createdAt = '2027-01-07T12:00:00.000Z';

export const anId = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export function aSavedPick(changes: Partial<SavedPick> = {}): SavedPick {
  return { ...pick, id: anId(1), offered: true, createdAt, ...changes };
}

export function aFavorite(playerId: string): Favorite {
  const player = { ...pick.player!, id: playerId };
  return { playerId, player, nextGame: pick.game, lastGame: null, createdAt };
}
