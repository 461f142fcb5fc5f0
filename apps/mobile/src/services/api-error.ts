import { errorSchema, type ErrorCode } from '@overline/core/api/call';
import { AxiosError, isAxiosError } from 'axios';

/** `offline` is any call that got no answer, whether the phone or the server is at fault. */
export type FailureCode = ErrorCode | 'offline' | 'timeout';

const TRANSIENT: readonly FailureCode[] = [
  'offline',
  'timeout',
  'too_many_requests',
  'server_error',
  'unavailable',
];

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: FailureCode;
  readonly retryAfterSeconds: number | undefined;
  /** Whether the same call may succeed later, as against being refused. */
  readonly transient: boolean;

  constructor(code: FailureCode, retryAfterSeconds?: number) {
    super(code);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
    this.transient = TRANSIENT.includes(code);
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('server_error');
  if (!error.response)
    return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
  // An answer that is not one of ours comes from a proxy in front of the server.
  const { data } = errorSchema.safeParse(error.response.data);
  return new ApiError(data?.code ?? 'unavailable', data?.retryAfterSeconds);
}

/** Whether the server has yet to judge what was sent, as against having refused it. */
export function isUnanswered({ transient, code }: ApiError): boolean {
  return transient || code === 'not_signed_in';
}
