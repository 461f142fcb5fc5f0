import { useLanguage } from '@overline/mobile/src/hooks/use-t';

const en = {
  title: 'Dev tools',
  sample: 'Sample data: players, odds and results are invented',
  lastCode: 'Last code mailed',
  logins: 'Test logins',
  kinds: { free: 'Free', basketball: 'Basketball', premium: 'Premium' },
  clock: 'Clock',
  play: 'Play the next games',
  playNote: 'Moves the clock on, so that your next saved pick settles.',
  nextPurchase: 'The next purchase',
  endings: { purchased: 'Succeeds', refused: 'Is refused', cancelled: 'Is cancelled' },
  grant: 'Grant a plan',
  bought: 'Plans bought or granted on this phone',
  renew: 'Renew',
  failRenewal: 'Fail renewal',
  expire: 'Expire',
  push: 'Notifications',
  deny: 'Deny permission',
  fire: 'Fire a notice',
  needsPick: 'Save a pick first: a notice is about one.',
};

const es: typeof en = {
  title: 'Desarrollo',
  sample: 'Datos de ejemplo: jugadores, cuotas y resultados ficticios',
  lastCode: 'Último código enviado',
  logins: 'Cuentas de prueba',
  kinds: { free: 'Gratis', basketball: 'Baloncesto', premium: 'Premium' },
  clock: 'Reloj',
  play: 'Jugar los próximos partidos',
  playNote: 'Adelanta el reloj para que se resuelva tu próxima selección.',
  nextPurchase: 'La próxima compra',
  endings: { purchased: 'Se aprueba', refused: 'Se rechaza', cancelled: 'Se cancela' },
  grant: 'Otorgar un plan',
  bought: 'Planes comprados u otorgados en este teléfono',
  renew: 'Renovar',
  failRenewal: 'Fallar el cobro',
  expire: 'Vencer',
  push: 'Notificaciones',
  deny: 'Negar el permiso',
  fire: 'Enviar un aviso',
  needsPick: 'Primero guarda una selección: el aviso trata de ella.',
};

export function useDevWords() {
  return { en, es }[useLanguage()];
}
