import type { player as english } from '../en/player';
import type { Translation } from '../types';

export const player: Translation<typeof english> = {
  favorite: 'Favorito',
  noTeam: 'Sin equipo',
  matchup: 'El duelo',
  defense: 'Defensa de %{team}',
  allows: '%{team} permite %{amount}',
  thisSeason: 'Por partido a %{players}',
  lastSeason: 'Por partido a %{players}, la temporada pasada',
  ordinals: { second: '%{place}.º', third: '%{place}.º', other: '%{place}.º' },
  most: { top: 'El que más', ranked: '%{place} que más' },
  fewest: { top: 'El que menos', ranked: '%{place} que menos' },
  averages: 'Promedio: %{without} sin él, %{with} con él',
  log: 'Partido a partido',
};
