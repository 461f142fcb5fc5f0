import type { account as english } from '../en/account';
import type { Translation } from '../types';

export const account: Translation<typeof english> = {
  purposes: {
    none: 'Guarda selecciones, sigue a tus jugadores y mira cuáles aciertan.',
    savedPicks: 'Inicia sesión para guardar esta selección y ver si acierta.',
    favorites: 'Inicia sesión para agregar a este jugador a tus favoritos.',
    purchase: 'Primero inicia sesión, para tener tu plan en cualquier teléfono.',
    restore: 'Inicia sesión en la cuenta que debe recibir tus compras.',
  },
  email: 'Correo electrónico',
  emailExample: 'tu@ejemplo.com',
  sendCode: 'Enviar código',
  noPassword:
    'Sin contraseña: te enviamos un código de seis dígitos. Si es tu primera vez, así creas tu cuenta y aceptas nuestros términos.',
  checkMail: 'Revisa tu correo',
  codeSent: 'Enviamos un código a %{email}. Sirve durante 10 minutos.',
  code: 'Código de seis dígitos',
  resend: 'Enviar otro código',
  resendIn: 'Enviar otro código en %{seconds} s',
  otherEmail: 'Usar otro correo',
  problems: {
    not_an_email: 'Escribe un correo, como tu@ejemplo.com.',
    short_code: 'Escribe los seis dígitos.',
    mail_down: 'No pudimos enviar el correo. Inténtalo en un momento.',
  },
  signedOut: 'Cerraste sesión.',
  deleted: 'Tu cuenta se eliminó.',
};
