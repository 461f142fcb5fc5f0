import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  visitor: 'No has iniciado sesión',
  preferences: 'Preferencias',
  language: 'Idioma',
  locales: { system: 'Sistema', en: 'English', es: 'Español' },
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  notices: {
    title: 'Notificaciones de resultados',
    on: 'Te avisamos cuando se resuelva una selección guardada.',
    off: 'Los resultados siguen en Mis selecciones.',
    denied:
      'Las notificaciones están bloqueadas. Permítelas para Overline en los ajustes del sistema.',
    visitor: 'Inicia sesión para recibir el resultado de tus selecciones.',
    openSystem: 'Abrir los ajustes del sistema',
  },
  play: {
    title: 'Juego responsable',
    advice:
      'Los aciertos son historial, no una promesa. Si el juego deja de ser diversión para ti o alguien cercano, hay ayuda gratuita y confidencial a toda hora.',
    call: 'Llamar al %{name}',
    reset: 'Línea nacional de ayuda para problemas de juego',
    gambler: 'Apoyo y recursos cerca de ti',
    dial: 'Este dispositivo no hace llamadas. Marca %{number} desde un teléfono.',
  },
  about: 'Acerca de',
  version: 'Versión',
  account: 'Cuenta',
  signOut: {
    title: 'Cerrar sesión',
    question: '¿Cerrar sesión ahora?',
    unsent: {
      one: 'Falta sincronizar %{count} cambio en tus selecciones o favoritos. Si cierras sesión, se pierde.',
      other:
        'Faltan sincronizar %{count} cambios en tus selecciones o favoritos. Si cierras sesión, se pierden.',
    },
    confirm: 'Cerrar sesión de todos modos',
    stay: 'Mantener la sesión',
  },
  delete: {
    title: 'Eliminar cuenta',
    question: '¿Eliminar tu cuenta?',
    erases:
      'Se borran tu cuenta, tus selecciones guardadas y tus favoritos, y se cierra tu sesión en todos los dispositivos. No se puede deshacer.',
    billing:
      'Esto no cancela una suscripción. Cancélala en tu tienda de apps, o la tienda te seguirá cobrando.',
    confirm: 'Eliminar mi cuenta',
    keep: 'Conservar mi cuenta',
  },
};
