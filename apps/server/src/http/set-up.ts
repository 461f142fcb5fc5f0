import { Logger, StandardSchemaValidationPipe } from '@nestjs/common';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Settings } from '../settings.ts';
import { ApiError } from './api-error.ts';
import { ErrorFilter, sendError } from './error.filter.ts';
import { ResponseCache } from './response-cache.ts';

const SLOW_CALL_MS = 1000;
const THIS_MACHINE = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Replies are only ever JSON: nothing in one may run, be framed, or be stored unless it says so. */
const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** Any web page can post a form, so forms are refused. An empty body is no body, whatever its label. */
function readJsonOnly(server: FastifyInstance): void {
  const parse = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parse(request, body, done) : done(null)),
  );
}

function warnIfSlow({ raw, request }: FastifyReply): void {
  const start = performance.now();
  raw.once('close', () => {
    const took = Math.round(performance.now() - start);
    if (took > SLOW_CALL_MS)
      Logger.warn(`Took ${took} ms`, `${request.method} ${request.routeOptions.url}`);
  });
}

export function createAdapter({ TRUST_PROXY }: Settings): FastifyAdapter {
  const adapter = new FastifyAdapter({
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    bodyLimit: 64 * 1024,
    requestTimeout: 30_000,
    // The router refuses a malformed address before any hook or filter runs.
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(reply.headers(HEADERS), error),
  });
  readJsonOnly(adapter.getInstance());
  adapter
    .getInstance()
    .decorateRequest('caller', null)
    .addHook('onRequest', (_request, reply, done) => {
      reply.headers(HEADERS);
      done();
    });
  return adapter;
}

export function setUpHttp(app: NestFastifyApplication, { ALLOWED_ORIGINS }: Settings): void {
  app.enableCors({
    origin: [THIS_MACHINE, ...ALLOWED_ORIGINS],
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  const cache = app.get(ResponseCache);
  app
    .getHttpAdapter()
    .getInstance()
    .addHook('preValidation', (_request, reply, done) => {
      if (cache.resend(reply)) return;
      warnIfSlow(reply);
      done();
    });
  app.useGlobalFilters(new ErrorFilter());
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: (issues) => {
        const problems = issues
          .slice(0, 5)
          .map(({ path = [], message }) => `${z.core.toDotPath(path) || 'request'}: ${message}`);
        return new ApiError('bad_request', problems.join('; '));
      },
    }),
  );
  const outline = new DocumentBuilder().setTitle('Overline').addBearerAuth().build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, outline), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
