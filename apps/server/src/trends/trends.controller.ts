import { Controller, Query, Res } from '@nestjs/common';
import type { QueryOf } from '@overline/core/api/call';
import { getTrends } from '@overline/core/api/trends';
import type { FastifyReply } from 'fastify';
import { ResponseCache } from '../http/response-cache.ts';
import { hasPremium, Route } from '../http/route.ts';
import { trendsView } from './trends.view.ts';

@Controller()
export class TrendsController {
  constructor(private readonly cache: ResponseCache) {}

  @Route(getTrends)
  trends(
    @Query({ schema: getTrends.query }) { sport }: QueryOf<typeof getTrends>,
    @Res() reply: FastifyReply,
  ) {
    const premium = hasPremium(reply.request, sport);
    return this.cache.send(reply, [sport, premium], (data) => trendsView(data, sport, premium));
  }
}
