import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { Access } from '../http/route.ts';
import { notSignedIn } from './account-lock.ts';
import { Limits } from './limits.ts';
import { Sessions } from './sessions.ts';

const READS = ['GET', 'HEAD'];

/** Holds each route to the access that its call declares, and each account to its limit on writes. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
    private readonly limits: Limits,
  ) {}

  canActivate(context: ExecutionContext): boolean | Promise<boolean> {
    const access = this.reflector.get(Access, context.getHandler());
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    if (access === 'public' || (access === 'tiered' && !request.headers.authorization)) return true;
    return this.identify(request);
  }

  private async identify(request: FastifyRequest): Promise<boolean> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token ? await this.sessions.callerOf(token) : null;
    if (!request.caller) throw notSignedIn();
    if (!READS.includes(request.method)) await this.limits.spend({ writes: request.caller.userId });
    return true;
  }
}
