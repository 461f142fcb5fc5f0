import { Body, Controller, Ip } from '@nestjs/common';
import { requestCode, signOut, verifyCode } from '@overline/core/api/accounts';
import type { BodyOf, ResponseOf } from '@overline/core/api/call';
import { Route, SignedIn, type Caller } from '../http/route.ts';
import { clientOf, RESEND_AFTER_SECONDS } from './limits.ts';
import { Sessions } from './sessions.ts';
import { SignIn } from './sign-in.ts';

@Controller()
export class SignInController {
  constructor(
    private readonly signIn: SignIn,
    private readonly sessions: Sessions,
  ) {}

  @Route(requestCode)
  async requestCode(
    @Body({ schema: requestCode.body }) body: BodyOf<typeof requestCode>,
    @Ip() ip: string,
  ): Promise<ResponseOf<typeof requestCode>> {
    await this.signIn.sendCode(body, clientOf(ip));
    return { resendAfterSeconds: RESEND_AFTER_SECONDS };
  }

  @Route(verifyCode)
  verifyCode(
    @Body({ schema: verifyCode.body }) body: BodyOf<typeof verifyCode>,
    @Ip() ip: string,
  ): Promise<ResponseOf<typeof verifyCode>> {
    return this.signIn.verify(body, clientOf(ip));
  }

  @Route(signOut)
  async signOut(@SignedIn() { tokenHash }: Caller): Promise<ResponseOf<typeof signOut>> {
    await this.sessions.close(tokenHash);
    return { ok: true };
  }
}
