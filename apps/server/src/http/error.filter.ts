import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { ApiErrorBody } from '@overline/core/api/call';
import type { FastifyReply } from 'fastify';
import { logFailure, rootCause } from '../failures.ts';
import { ApiError } from './api-error.ts';

/** Socket errors, and PostgreSQL's classes for connections, deadlocks, resources and shutdown. */
const OUTAGE_CODE = /^(E(?!RR_)[A-Z_]+|(08|40|53|55|57)...)$/;

function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

function refusalOf(error: unknown): ApiErrorBody | null {
  if (error instanceof ApiError) return error.body;
  const statusCode = statusOf(error);
  if (statusCode >= 500 || !(error instanceof Error)) return null;
  const code = statusCode === 404 ? 'not_found' : 'bad_request';
  return { statusCode, code, message: error.message };
}

function failureOf(error: unknown): ApiErrorBody {
  const { code, message } = rootCause(error);
  return OUTAGE_CODE.test(String(code)) || /connect/i.test(message)
    ? new ApiError('unavailable', 'The service is briefly unavailable. Try again.', 2).body
    : new ApiError('server_error', 'Something went wrong on our side.').body;
}

/** Gives every error the API's one shape, and logs those that are not the caller's doing. */
export function sendError(reply: FastifyReply, error: unknown): void {
  const refusal = refusalOf(error);
  if (!refusal) logFailure(`${reply.request.method} ${reply.request.routeOptions.url}`, error);
  const body = refusal ?? failureOf(error);
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  reply.code(body.statusCode).send(body);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse<FastifyReply>(), error);
  }
}
