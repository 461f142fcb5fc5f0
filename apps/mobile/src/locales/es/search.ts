import type { search as english } from '../en/search';
import type { Translation } from '../types';

export const search: Translation<typeof english> = {
  field: 'Jugador o equipo',
  clear: 'Borrar búsqueda',
  recent: 'Búsquedas recientes',
  forget: 'Borrar búsquedas recientes',
  today: 'Juegan hoy',
  upNext: 'Próximos en jugar',
  mainLines: 'Líneas principales',
  idleTitle: 'Busca a cualquier jugador',
  idle: 'No hay partidos próximos. Escribe un nombre o un equipo para ver partidos anteriores.',
  none: 'Sin resultados en %{sport}',
  advice: 'Revisa cómo lo escribiste, o prueba con un apellido o un equipo.',
  offline: 'Sin conexión, solo se busca entre los jugadores que ya están en este teléfono.',
  elsewhere: {
    one: '%{count} jugador coincide en %{sport}.',
    other: '%{count} jugadores coinciden en %{sport}.',
  },
  switch: 'Buscar en %{sport}',
};
