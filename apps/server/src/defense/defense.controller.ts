import { Controller, Query, Res } from '@nestjs/common';
import type { QueryOf } from '@overline/core/api/call';
import { getDefense } from '@overline/core/api/research';
import type { FastifyReply } from 'fastify';
import { ResponseCache } from '../http/response-cache.ts';
import { Route } from '../http/route.ts';
import { defenseView } from './defense.view.ts';

@Controller()
export class DefenseController {
  constructor(private readonly cache: ResponseCache) {}

  @Route(getDefense)
  defense(
    @Query({ schema: getDefense.query }) query: QueryOf<typeof getDefense>,
    @Res() reply: FastifyReply,
  ) {
    return this.cache.send(reply, query, (data) => defenseView(data, query));
  }
}
