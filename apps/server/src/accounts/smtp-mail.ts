import { createTransport } from 'nodemailer';
import { OUTSIDE_DEADLINE_MS } from '../outside-call.ts';
import type { Mail } from '../services.ts';
import type { Settings } from '../settings.ts';

const THIS_MACHINE = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export function smtpMail({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mail {
  const transport = createTransport(
    {
      url: SMTP_URL,
      // Mail to a local relay crosses no network, and no authority certifies such a name.
      ignoreTLS: THIS_MACHINE.test(new URL(SMTP_URL).hostname),
      dnsTimeout: OUTSIDE_DEADLINE_MS,
      connectionTimeout: OUTSIDE_DEADLINE_MS,
      greetingTimeout: OUTSIDE_DEADLINE_MS,
      socketTimeout: OUTSIDE_DEADLINE_MS,
    },
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
