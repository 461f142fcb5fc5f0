import { Injectable } from '@nestjs/common';
import type { Language, requestCode, verifyCode } from '@overline/core/api/accounts';
import type { BodyOf, ResponseOf } from '@overline/core/api/call';
import { Database } from '../database/database.ts';
import { describeFailure } from '../failures.ts';
import { ApiError } from '../http/api-error.ts';
import { callOutside } from '../outside-call.ts';
import { Mail } from '../services.ts';
import { Accounts } from './accounts.ts';
import { codeMail } from './code-mail.ts';
import { newCode, redeemCode, storeCode } from './codes.ts';
import { Limits } from './limits.ts';
import { Sessions } from './sessions.ts';

@Injectable()
export class SignIn {
  constructor(
    private readonly database: Database,
    private readonly accounts: Accounts,
    private readonly sessions: Sessions,
    private readonly limits: Limits,
    private readonly mail: Mail,
  ) {}

  /** Mail that fails costs the address nothing: its earlier code lives, and it can ask again at once. */
  async sendCode({ email, language }: BodyOf<typeof requestCode>, client: string): Promise<void> {
    await this.limits.spend({ clientCodes: client, resend: email });
    try {
      await this.limits.spend({ addressCodes: email });
      const code = await this.mailCode(email, language ?? (await this.accounts.languageOf(email)));
      await storeCode(this.database.db, email, code);
    } catch (error) {
      await this.limits.reset({ resend: email });
      throw error;
    }
  }

  async verify(
    { email, code, preferences }: BodyOf<typeof verifyCode>,
    client: string,
  ): Promise<ResponseOf<typeof verifyCode>> {
    const tries = { clientTries: client, addressTries: email, addressDailyTries: email };
    await this.limits.spend(tries);
    if (!(await redeemCode(this.database.db, email, code))) {
      throw new ApiError('code_not_valid', 'Code not valid');
    }
    await this.limits.refund(tries);
    await this.limits.reset({ resend: email });
    const userId = await this.accounts.claim(email, preferences);
    return { token: await this.sessions.open(userId), account: await this.accounts.read(userId) };
  }

  private async mailCode(to: string, language: Language): Promise<string> {
    const code = newCode();
    const send = () =>
      this.mail.send({ to, ...codeMail(code, language) }).catch((error: unknown) => {
        // A mail server may quote the message that it refuses, and its words are logged.
        throw new Error(describeFailure(error).replaceAll(code, '[code]'));
      });
    try {
      await callOutside('Mail', send);
      return code;
    } catch (error) {
      await this.limits.refund({ addressCodes: to });
      throw error;
    }
  }
}
