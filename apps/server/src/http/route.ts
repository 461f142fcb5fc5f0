import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiOperation, ApiResponse } from '@nestjs/swagger';
import { errorSchema, type Call } from '@overline/core/api/call';
import type { Sport } from '@overline/core/sports';
import type { FastifyRequest } from 'fastify';

export interface Caller {
  userId: string;
  tokenHash: string;
  /** The sports that the account's plans cover now. */
  unlocked: readonly Sport[];
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export const Access = Reflector.createDecorator<Call['access']>();

const SECURITY: Record<Call['access'], Record<string, string[]>[]> = {
  public: [],
  tiered: [{}, { bearer: [] }],
  account: [{ bearer: [] }],
};

/** Routes, guards and documents a handler by its call. */
export function Route({ method, path, access, summary, response }: Call) {
  return applyDecorators(
    RequestMapping({ method: RequestMethod[method], path }),
    HttpCode(200),
    Access(access),
    ApiOperation({ summary, security: SECURITY[access] }),
    ApiResponse({ status: 200, description: 'Done', standardSchema: response }),
    ApiResponse({
      status: 'default',
      description: 'Refused or failed',
      standardSchema: errorSchema,
    }),
  );
}

/** The `Caller` of a route whose access is `account`. */
export const SignedIn = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<FastifyRequest>().caller,
);

export function hasPremium(request: FastifyRequest, sport: Sport): boolean {
  return request.caller?.unlocked.includes(sport) ?? false;
}
