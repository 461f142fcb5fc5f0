import { Controller, Param, Query, Res } from '@nestjs/common';
import type { ParamsOf, QueryOf } from '@overline/core/api/call';
import { getPlayer, searchPlayers } from '@overline/core/api/players';
import type { FastifyReply } from 'fastify';
import { ResponseCache } from '../http/response-cache.ts';
import { Route } from '../http/route.ts';
import { playerView } from './player.view.ts';
import { searchView } from './search.view.ts';

@Controller()
export class PlayersController {
  constructor(private readonly cache: ResponseCache) {}

  @Route(getPlayer)
  player(
    @Param({ schema: getPlayer.params }) { id }: ParamsOf<typeof getPlayer>,
    @Res() reply: FastifyReply,
  ) {
    return this.cache.send(reply, id, (data) => playerView(data, id));
  }

  @Route(searchPlayers)
  search(
    @Query({ schema: searchPlayers.query }) query: QueryOf<typeof searchPlayers>,
    @Res() reply: FastifyReply,
  ) {
    return this.cache.send(reply, query, (data) => searchView(data, query));
  }
}
