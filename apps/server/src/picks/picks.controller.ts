import { Controller, Query, Res } from '@nestjs/common';
import type { QueryOf } from '@overline/core/api/call';
import { getPicks, getProps, getTrackRecord } from '@overline/core/api/picks';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../http/api-error.ts';
import { ResponseCache } from '../http/response-cache.ts';
import { hasPremium, Route } from '../http/route.ts';
import { picksView } from './picks.view.ts';
import { propsView } from './props.view.ts';
import { trackRecordView } from './track-record.view.ts';

@Controller()
export class PicksController {
  constructor(private readonly cache: ResponseCache) {}

  @Route(getPicks)
  picks(
    @Query({ schema: getPicks.query }) query: QueryOf<typeof getPicks>,
    @Res() reply: FastifyReply,
  ) {
    const premium = hasPremium(reply.request, query.sport);
    return this.cache.send(reply, [query, premium], (data) => picksView(data, query, premium));
  }

  @Route(getProps)
  props(
    @Query({ schema: getProps.query }) query: QueryOf<typeof getProps>,
    @Res() reply: FastifyReply,
  ) {
    if (!hasPremium(reply.request, query.sport)) {
      throw new ApiError('premium_only', 'All props are part of Premium.');
    }
    return this.cache.send(reply, query, (data) => propsView(data, query));
  }

  @Route(getTrackRecord)
  trackRecord(
    @Query({ schema: getTrackRecord.query }) { sport }: QueryOf<typeof getTrackRecord>,
    @Res() reply: FastifyReply,
  ) {
    return this.cache.send(reply, sport, (data) => trackRecordView(data, sport));
  }
}
