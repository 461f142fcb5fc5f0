import type { defense as english } from '../en/defense';
import type { Translation } from '../types';

export const defense: Translation<typeof english> = {
  title: 'Defensa',
  stat: 'Estadística',
  mostFirst: 'Primero las que más permiten',
  allowedTo: 'Defensa ante %{position}',
  direction: 'La n.º 1 permite menos',
  leagueAverage: 'Promedio de la liga: %{average}',
  againstAverage: '%{difference} vs prom.',
  rankOf: '%{rank} de %{teams}',
  labels: { rank: 'Puesto', perGame: 'Por partido', games: 'Partidos' },
  summary: '%{stat} que permite a %{position}',
  nextGame: 'Próximo partido',
  noNextGame: 'No tiene partidos programados.',
  facing: 'Quiénes la enfrentan',
  noneTitle: 'Aún no hay clasificación',
  none: 'Las defensas se clasifican en cuanto hay datos de esta estadística.',
};
