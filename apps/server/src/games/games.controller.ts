import { Controller, Param, Query, Res } from '@nestjs/common';
import type { ParamsOf, QueryOf } from '@overline/core/api/call';
import { getGame, getGames } from '@overline/core/api/games';
import type { FastifyReply } from 'fastify';
import { ResponseCache } from '../http/response-cache.ts';
import { Route } from '../http/route.ts';
import { gameView } from './game.view.ts';
import { gamesView } from './games.view.ts';

@Controller()
export class GamesController {
  constructor(private readonly cache: ResponseCache) {}

  @Route(getGames)
  games(
    @Query({ schema: getGames.query }) query: QueryOf<typeof getGames>,
    @Res() reply: FastifyReply,
  ) {
    return this.cache.send(reply, query, (data) => gamesView(data, query));
  }

  @Route(getGame)
  game(
    @Param({ schema: getGame.params }) { id }: ParamsOf<typeof getGame>,
    @Res() reply: FastifyReply,
  ) {
    return this.cache.send(reply, id, (data) => gameView(data, id));
  }
}
