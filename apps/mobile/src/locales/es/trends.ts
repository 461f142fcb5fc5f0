import type { trends as english } from '../en/trends';
import type { Translation } from '../types';

export const trends: Translation<typeof english> = {
  type: 'Tipo de tendencia',
  types: { all: 'Todas', win: 'Victoria', spread: 'Hándicap', total: 'Total' },
  behind: 'Partido a partido',
  bestOdds: 'Mejor cuota: %{book}',
  openGame: 'Ver %{game}',
  columns: { game: 'Partido', score: 'Marcador', result: 'Resultado' },
  grading:
    'Cada partido se mide con su propia línea de cierre. Los empates no cuentan en el récord.',
  history: 'Una tendencia es historial, no un pronóstico.',
  locked: { one: '%{count} tendencia más', other: '%{count} tendencias más' },
  unlock: 'Desbloquear tendencias',
  noneTitle: 'Sin tendencias por ahora',
  none: 'Una tendencia se ha cumplido el 70% de las veces en al menos 6 partidos. Con cada resultado pueden surgir otras.',
  showAll: 'Ver todas las tendencias',
  seasonOver: 'Las tendencias salen la semana previa al próximo partido.',
};
