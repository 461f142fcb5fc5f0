import type { picks as english } from '../en/picks';
import type { Translation } from '../types';

export const picks: Translation<typeof english> = {
  today: 'Selecciones de hoy',
  latest: 'Últimas selecciones',
  monthRecord: 'Récord, 30 días',
  footnote:
    'Ordenadas por aciertos en los últimos 10 partidos y luego por cuota. Los aciertos son historial, no un pronóstico.',
  card: {
    save: 'Guardar %{name}, %{pick}',
    open: 'Abre la gráfica',
    bestOdds: 'Mejor cuota',
    finished: 'Terminó con %{value}',
    totalPoints: '%{value} puntos en total',
    wonBy: 'Ganó por %{value}',
    lostBy: 'Perdió por %{value}',
    tied: 'Terminó igualado',
  },
  cautions: {
    starter_out: 'Su papel puede crecer: el titular %{name} es baja',
    far_line: 'La línea está lejos de su cifra habitual: %{usual}',
    new_team: 'Equipo nuevo: incluye partidos con el anterior',
    questionable: 'En duda: podría no jugar o jugar menos',
    few_games: {
      one: 'Solo %{count} partido de referencia',
      other: 'Solo %{count} partidos de referencia',
    },
    no_games: 'Aún sin partidos de referencia',
  },
  sample: {
    title: 'Tamaño de la muestra',
    average: 'Promedio %{value}',
    pushes: { one: '%{count} empate', other: '%{count} empates' },
    note: 'Solo cambia esta tarjeta. La lista sigue ordenada por los últimos 10 partidos.',
  },
  figures: {
    title: 'Qué significan estas cifras',
    hitRate:
      'Los aciertos dicen cuántas veces se habría cumplido esta línea en partidos anteriores: son historial, no la probabilidad de que vuelva a cumplirse.',
    marketChance:
      'La probabilidad del mercado es la que indican las cuotas de las casas una vez descontada su comisión, y suele ser mejor guía.',
    breakEven:
      'Ninguna casa cotiza ambos lados de esta línea, así que mostramos el punto de equilibrio: con qué frecuencia debe acertar una selección a %{odds} para no ganar ni perder.',
    price: 'Mejor cuota: %{odds} en %{book}',
  },
  filters: {
    title: 'Filtros',
    side: 'Más o menos',
    bothSides: 'Ambos',
    game: 'Partido',
    allGames: 'Todos los partidos',
    show: { one: 'Ver %{count} selección', other: 'Ver %{count} selecciones' },
    clear: 'Quitar filtros',
  },
  locked: {
    past: { one: '%{count} selección bloqueada', other: '%{count} selecciones bloqueadas' },
    moreToday: { one: '%{count} selección más hoy', other: '%{count} selecciones más hoy' },
    unlock: 'Desbloquear todas',
  },
  noMatch: {
    title: 'Ninguna selección coincide',
    premium: 'Ninguna entró en esta lista. Busca el resto de las líneas en Todas las props.',
    freeTitle: 'Ninguna selección gratis coincide',
    free: 'Premium abre el resto de la lista y todas las líneas principales.',
    seeProps: 'Ver todas las props',
  },
  wait: {
    noLines: 'Aún no hay líneas',
    notPosted: 'Las selecciones salen cuando las casas publican sus líneas.',
    notPicked: 'Aún no hay selecciones para esos partidos.',
    nextGames: 'Próximos partidos: %{when}',
    comeBackThatDay: 'Vuelve esa mañana.',
    comeBackAt: 'Vuelve después de las %{when}.',
    comeBack: 'Vuelve más cerca del inicio.',
  },
  seasonOver: 'Las selecciones salen la semana previa al próximo partido.',
};
