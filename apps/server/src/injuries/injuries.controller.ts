import { Controller, Query, Res } from '@nestjs/common';
import type { QueryOf } from '@overline/core/api/call';
import { getInjuries } from '@overline/core/api/research';
import type { FastifyReply } from 'fastify';
import { ResponseCache } from '../http/response-cache.ts';
import { Route } from '../http/route.ts';
import { injuriesView } from './injuries.view.ts';

@Controller()
export class InjuriesController {
  constructor(private readonly cache: ResponseCache) {}

  @Route(getInjuries)
  injuries(
    @Query({ schema: getInjuries.query }) { sport }: QueryOf<typeof getInjuries>,
    @Res() reply: FastifyReply,
  ) {
    return this.cache.send(reply, sport, (data) => injuriesView(data, sport));
  }
}
