import { createTransport } from 'nodemailer';
import type { Mail } from '../services.ts';
import type { Settings } from '../settings.ts';

export function smtpMail({ SMTP_URL, MAIL_FROM }: Settings): Mail {
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
