import { ERROR_STATUS, type ApiErrorBody, type ErrorCode } from '@overline/core/api/call';

/** A refusal that the caller is told about. */
export class ApiError extends Error {
  readonly body: ApiErrorBody;

  constructor(code: ErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.body = { statusCode: ERROR_STATUS[code], code, message, retryAfterSeconds };
  }
}
