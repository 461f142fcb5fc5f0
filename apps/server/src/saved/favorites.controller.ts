import { Body, Controller, Param, Res } from '@nestjs/common';
import type { BodyOf, ParamsOf, ResponseOf } from '@overline/core/api/call';
import { addFavorite, getFavorites, removeFavorite } from '@overline/core/api/saved';
import type { FastifyReply } from 'fastify';
import { packJson, sendPacked } from '../http/packed-json.ts';
import { Route, SignedIn, type Caller } from '../http/route.ts';
import { Favorites } from './favorites.ts';

@Controller()
export class FavoritesController {
  constructor(private readonly favorites: Favorites) {}

  @Route(getFavorites)
  async list(@SignedIn() { userId }: Caller, @Res() reply: FastifyReply): Promise<void> {
    sendPacked(reply, packJson(await this.favorites.list(userId)));
  }

  @Route(addFavorite)
  add(
    @SignedIn() caller: Caller,
    @Body({ schema: addFavorite.body }) body: BodyOf<typeof addFavorite>,
  ): Promise<ResponseOf<typeof addFavorite>> {
    return this.favorites.add(caller, body.playerId);
  }

  @Route(removeFavorite)
  async remove(
    @SignedIn() { userId }: Caller,
    @Param({ schema: removeFavorite.params }) { playerId }: ParamsOf<typeof removeFavorite>,
  ): Promise<ResponseOf<typeof removeFavorite>> {
    await this.favorites.remove(userId, playerId);
    return { ok: true };
  }
}
