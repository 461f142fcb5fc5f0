import type { record as english } from '../en/record';
import type { Translation } from '../types';

export const record: Translation<typeof english> = {
  title: 'Historial',
  period: 'Periodo',
  periods: { week: '7 días', month: '30 días', season: 'Temporada' },
  breakdown: 'Desglose',
  breakdowns: { day: 'Por día', market: 'Por mercado' },
  verdicts: {
    above: 'Nuestras selecciones acertaron más de lo que sus cuotas exigían para no perder.',
    level: 'Nuestras selecciones acertaron casi lo mismo que sus cuotas exigían para no perder.',
    below: 'Nuestras selecciones acertaron menos de lo que sus cuotas exigían para no perder.',
  },
  luck: 'Con esta cantidad de selecciones, esa diferencia puede ser solo suerte.',
  method:
    'Cada selección cuenta una vez, con la cuota que tenía al comenzar su partido. Los fallos no se borran, y los resultados pasados no prometen nada.',
  voids: { one: '%{count} anulada', other: '%{count} anuladas' },
  pending: { one: '%{count} pendiente', other: '%{count} pendientes' },
  notCounted: 'Sin contar: %{picks}.',
  breakEvenAt: 'Equilibrio %{percent}',
  hits: 'Aciertos',
  misses: 'Fallos',
  chart: 'Aciertos y fallos por día, del %{first} al %{last}',
  earlier: 'Día anterior',
  later: 'Día siguiente',
  emptyTitle: 'Aún no hay resultados',
  empty:
    'Una selección entra al historial cuando comienza su partido. No hay ninguna en este periodo.',
  seeSeason: 'Ver la temporada',
};
