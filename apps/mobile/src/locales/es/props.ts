import type { props as english } from '../en/props';
import type { Translation } from '../types';

export const props: Translation<typeof english> = {
  title: 'Todas las props',
  count: { one: '%{count} prop', other: '%{count} props' },
  sort: 'Ordenar por',
  sortedBy: {
    l5: 'por aciertos, últimos 5',
    l10: 'por aciertos, últimos 10',
    l20: 'por aciertos, últimos 20',
    season: 'por aciertos en la temporada',
    odds: 'cuotas más altas primero',
  },
  market: 'Mercado',
  allMarkets: 'Todos los mercados',
  side: 'Más/Menos',
  book: 'Casa',
  allBooks: 'Mejor cuota de todas las casas',
  noMatchTitle: 'Ninguna prop coincide',
  noMatch: 'Ninguna línea disponible cumple todos estos filtros.',
  noLines: 'Las props salen cuando las casas publican las líneas de los próximos partidos.',
  locked: {
    title: 'Todas las líneas principales',
    sort: 'Ordena por últimos 5, 10 o 20, temporada o cuota',
    filter: 'Filtra por partido, mercado y Más/Menos',
    book: 'Mira la mejor cuota o la de tu casa de apuestas',
    text: 'Esta lista es parte de Premium',
    unlock: 'Desbloquear las props',
  },
};
