import { CODE_LENGTH } from '@overline/core/api/accounts';
import type { Mail } from '@overline/server/services';

const CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** The server requires these, even where it will send no mail. */
export const UNUSED_MAIL_SETTINGS = {
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Overline <hello@overline.test>',
};

/** Sends nothing, and prints each sign-in code. */
export class PrintedMail implements Mail {
  readonly lastCodes = new Map<string, string>();

  send({ to, text }: { to: string; text: string }): Promise<void> {
    const code = CODE.exec(text)?.[0];
    if (code) {
      this.lastCodes.set(to, code);
      console.log(`Sign-in code for ${to}: ${code}`);
    }
    return Promise.resolve();
  }
}
