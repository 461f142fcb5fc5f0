import { createTransport } from 'nodemailer';
import { OUTSIDE_DEADLINE_MS } from '../outside-call.ts';
import type { Mail } from '../services.ts';
import type { Settings } from '../settings.ts';

export function smtpMail({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mail {
  const transport = createTransport(
    {
      url: SMTP_URL,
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
