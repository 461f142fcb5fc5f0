import type { age as english } from '../en/age';
import type { Translation } from '../types';

export const age: Translation<typeof english> = {
  tagline: 'Los números detrás de cada prop de fútbol americano y baloncesto.',
  title: '¿En qué año naciste?',
  why: 'Debes tener 18 años o más. No guardamos el año.',
  birthYear: 'Año de nacimiento',
  yearFormat: 'AAAA',
  notAYear: 'Escribe el año en que naciste, como 1990.',
  birthdayTitle: '¿Ya cumpliste años este año?',
  birthdayWhy: 'Si naciste en %{year}, este año cumples 18.',
  hadBirthday: 'Sí, ya tengo 18',
  notYet: 'Todavía no',
  changeYear: 'Cambiar el año',
  blockedTitle: 'Overline es para adultos',
  blocked: 'Debes tener 18 años o más para usar la app.',
};
