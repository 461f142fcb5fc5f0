import { Body, Controller, Query } from '@nestjs/common';
import type { BodyOf, QueryOf, ResponseOf } from '@overline/core/api/call';
import { isoMoment } from '@overline/core/time';
import { Accounts } from '@overline/server/accounts/accounts';
import { Sessions } from '@overline/server/accounts/sessions';
import { Route } from '@overline/server/http/route';
import {
  advanceClock,
  devSignIn,
  getDevState,
  getLastCode,
  getPushes,
  loadSheets,
} from '../api/calls.ts';
import { DevClock } from '../stand-ins/dev-clock.ts';
import { PrintedMail } from '../stand-ins/printed-mail.ts';
import { RecordedPush } from '../stand-ins/recorded-push.ts';
import { TEST_LOGINS } from './test-logins.ts';
import { Timeline } from './timeline.ts';

@Controller()
export class DevController {
  constructor(
    private readonly clock: DevClock,
    private readonly mail: PrintedMail,
    private readonly push: RecordedPush,
    private readonly timeline: Timeline,
    private readonly accounts: Accounts,
    private readonly sessions: Sessions,
  ) {}

  @Route(getDevState)
  state(): ResponseOf<typeof getDevState> {
    return {
      now: isoMoment(this.clock.now()),
      frozen: this.clock.frozen,
      sample: this.timeline.isSample,
      logins: TEST_LOGINS.map(({ kind, email }) => ({ kind, email })),
    };
  }

  @Route(devSignIn)
  async signIn(
    @Body({ schema: devSignIn.body }) { email, preferences }: BodyOf<typeof devSignIn>,
  ): Promise<ResponseOf<typeof devSignIn>> {
    const userId = await this.accounts.claim(email, preferences);
    return { token: await this.sessions.open(userId), account: await this.accounts.read(userId) };
  }

  @Route(getLastCode)
  lastCode(
    @Query({ schema: getLastCode.query }) { email }: QueryOf<typeof getLastCode>,
  ): ResponseOf<typeof getLastCode> {
    return { code: this.mail.lastCodes.get(email) ?? null };
  }

  @Route(getPushes)
  pushes(
    @Query({ schema: getPushes.query }) { token }: QueryOf<typeof getPushes>,
  ): ResponseOf<typeof getPushes> {
    return { pushes: this.push.sent.get(token) ?? [] };
  }

  @Route(advanceClock)
  async advance(
    @Body({ schema: advanceClock.body }) past: BodyOf<typeof advanceClock>,
  ): Promise<ResponseOf<typeof advanceClock>> {
    await this.timeline.advance(past);
    return this.state();
  }

  @Route(loadSheets)
  async load(
    @Body({ schema: loadSheets.body }) { sheets }: BodyOf<typeof loadSheets>,
  ): Promise<ResponseOf<typeof loadSheets>> {
    await this.timeline.loadSheets(sheets);
    return { ok: true };
  }
}
