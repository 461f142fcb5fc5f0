import type { saved as english } from '../en/saved';
import type { Translation } from '../types';

export const saved: Translation<typeof english> = {
  savedPicks: {
    title: 'Mis selecciones',
    added: 'Guardada en Mis selecciones',
    remove: 'Eliminar %{name}',
    swipe: 'Eliminar',
    emptyTitle: 'Aún no has guardado selecciones',
    emptyInSport: 'Sin selecciones de %{sport}',
    empty: 'Guarda cualquier selección y mira aquí si acertó.',
    browse: 'Ver las selecciones de hoy',
    visitor: 'Inicia sesión para guardar selecciones y ver si aciertan. Solo necesitas tu correo.',
    used: {
      one: 'Usas %{used} de %{count} selección gratis',
      other: 'Usas %{used} de %{count} selecciones gratis',
    },
    over: '%{used} selecciones; el plan gratis admite %{limit}',
    elsewhere: { one: '%{count} selección en %{sport}', other: '%{count} selecciones en %{sport}' },
    hint: 'Desliza una selección a la izquierda para eliminarla. Su cuota es la de cuando la guardaste.',
  },
  favorites: {
    title: 'Favoritos',
    added: 'Agregado a Favoritos',
    remove: 'Quitar a %{name} de Favoritos',
    swipe: 'Quitar',
    emptyTitle: 'Aún no tienes favoritos',
    emptyInSport: 'Sin favoritos de %{sport}',
    empty:
      'Toca la estrella de un jugador para tener a mano su próximo partido y sus últimos números.',
    browse: 'Buscar un jugador',
    visitor:
      'Inicia sesión y marca a un jugador con la estrella para seguir sus partidos y sus números.',
    used: {
      one: 'Usas %{used} de %{count} favorito gratis',
      other: 'Usas %{used} de %{count} favoritos gratis',
    },
    over: '%{used} favoritos; el plan gratis admite %{limit}',
    elsewhere: { one: '%{count} favorito en %{sport}', other: '%{count} favoritos en %{sport}' },
    hint: 'Tus favoritos también aparecen arriba en Selecciones.',
  },
  addedOffline: 'Se guardó en este teléfono. Se sincronizará cuando tengas conexión.',
  removed: 'Se quitó: %{name}',
  refused: { add: 'No se guardó: %{name}. %{why}', remove: 'No se quitó: %{name}. %{why}' },
  unsent: 'Por sincronizar',
  goUnlimited: 'Quitar el límite',
  notStarted: 'Por jugar',
  margin: 'Diferencia',
  groups: { pending: 'Pendientes', hit: 'Acertadas', miss: 'Falladas', void: 'Anuladas' },
  nextGame: 'Próximo: %{game}',
  gameOn: 'En juego: %{game}',
  noNextGame: 'Sin partido programado',
  lastGame: 'Último partido: %{game}',
  noLastGame: 'Aún no ha jugado',
  notices: {
    hit: 'Acertada: %{pick}',
    miss: 'Fallada: %{pick}',
    void: 'Anulada: %{pick}',
    pending: 'Pendiente de nuevo: %{pick}',
    final: 'Final: %{value}',
    several: {
      one: '%{count} de tus selecciones tiene resultado',
      other: '%{count} de tus selecciones tienen resultado',
    },
    view: 'Ver',
  },
};
