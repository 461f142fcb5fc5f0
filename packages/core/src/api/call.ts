import { z } from 'zod';

/** One call of the API. The server routes, validates and documents by it; the app is typed by it. */
export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** `public` ignores a token, `tiered` answers by the caller's plan, `account` needs a token. */
  access: 'public' | 'tiered' | 'account';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
}

export const CALL_PARTS = ['params', 'query', 'body'] as const;
type PartsOf<C> = keyof C & (typeof CALL_PARTS)[number];

/** What a client sends. */
export type RequestOf<C extends Call> = { [Part in PartsOf<C>]: z.input<C[Part]> };
/** What the server gets, once validated. */
export type ParamsOf<C extends Call> = z.output<C['params']>;
export type QueryOf<C extends Call> = z.output<C['query']>;
export type BodyOf<C extends Call> = z.output<C['body']>;
export type ResponseOf<C extends Call> = z.output<C['response']>;

/** Every refusal's code, with its HTTP status. */
export const ERROR_STATUS = {
  bad_request: 400,
  not_signed_in: 401,
  code_not_valid: 401,
  premium_only: 403,
  limit_reached: 403,
  not_found: 404,
  game_started: 409,
  line_unavailable: 409,
  id_taken: 409,
  receipt_taken: 409,
  receipt_not_valid: 422,
  too_many_requests: 429,
  server_error: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  statusCode: z.int(),
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  retryAfterSeconds: z.int().optional(),
});
export type ApiErrorBody = z.infer<typeof errorSchema>;
