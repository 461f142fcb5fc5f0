import type { injuries as english } from '../en/injuries';
import type { Translation } from '../types';

export const injuries: Translation<typeof english> = {
  title: 'Lesiones',
  doubtful: 'Poco probable',
  reported: 'Reporte: %{day}',
  forGame: 'Para el %{day}',
  fillsIn: 'Lo reemplaza: %{name}',
  team: 'Equipo',
  allTeams: 'Todos los equipos',
  players: { one: '%{count} jugador', other: '%{count} jugadores' },
  noneTitle: 'Sin lesiones reportadas',
  none: 'Los jugadores aparecen aquí en cuanto su equipo los reporta.',
  noMatchTitle: 'Nadie en la lista',
  noMatch: 'Ningún jugador de los reportes coincide con estos filtros.',
  showAll: 'Ver todas las lesiones',
};
