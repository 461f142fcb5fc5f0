import { Body, Controller, Res } from '@nestjs/common';
import type { BodyOf, ResponseOf } from '@overline/core/api/call';
import { getNotices, markNoticesSeen, registerPushToken } from '@overline/core/api/notices';
import type { FastifyReply } from 'fastify';
import { Sessions } from '../accounts/sessions.ts';
import { packJson, sendPacked } from '../http/packed-json.ts';
import { Route, SignedIn, type Caller } from '../http/route.ts';
import { Notices } from './notices.ts';

@Controller()
export class NoticesController {
  constructor(
    private readonly notices: Notices,
    private readonly sessions: Sessions,
  ) {}

  @Route(getNotices)
  async unseen(@SignedIn() { userId }: Caller, @Res() reply: FastifyReply): Promise<void> {
    sendPacked(reply, packJson(await this.notices.unseen(userId)));
  }

  @Route(markNoticesSeen)
  async markSeen(
    @SignedIn() { userId }: Caller,
    @Body({ schema: markNoticesSeen.body }) { ids }: BodyOf<typeof markNoticesSeen>,
  ): Promise<ResponseOf<typeof markNoticesSeen>> {
    await this.notices.markSeen(userId, ids);
    return { ok: true };
  }

  @Route(registerPushToken)
  async registerPushToken(
    @SignedIn() { tokenHash }: Caller,
    @Body({ schema: registerPushToken.body }) { token }: BodyOf<typeof registerPushToken>,
  ): Promise<ResponseOf<typeof registerPushToken>> {
    await this.sessions.setPushToken(tokenHash, token);
    return { ok: true };
  }
}
