import { Body, Controller, Param, Res } from '@nestjs/common';
import type { BodyOf, ParamsOf, ResponseOf } from '@overline/core/api/call';
import { deleteSavedPick, getSavedPicks, savePick } from '@overline/core/api/saved';
import type { FastifyReply } from 'fastify';
import { packJson, sendPacked } from '../http/packed-json.ts';
import { Route, SignedIn, type Caller } from '../http/route.ts';
import { SavedPicks } from './saved-picks.ts';

@Controller()
export class SavedPicksController {
  constructor(private readonly savedPicks: SavedPicks) {}

  @Route(getSavedPicks)
  async list(@SignedIn() { userId }: Caller, @Res() reply: FastifyReply): Promise<void> {
    sendPacked(reply, packJson(await this.savedPicks.list(userId)));
  }

  @Route(savePick)
  save(
    @SignedIn() caller: Caller,
    @Body({ schema: savePick.body }) body: BodyOf<typeof savePick>,
  ): Promise<ResponseOf<typeof savePick>> {
    return this.savedPicks.save(caller, body);
  }

  @Route(deleteSavedPick)
  async remove(
    @SignedIn() { userId }: Caller,
    @Param({ schema: deleteSavedPick.params }) { id }: ParamsOf<typeof deleteSavedPick>,
  ): Promise<ResponseOf<typeof deleteSavedPick>> {
    await this.savedPicks.remove(userId, id);
    return { ok: true };
  }
}
