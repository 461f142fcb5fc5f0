import { ERROR_STATUS, type ErrorCode } from '@overline/core/api/call';
import { AxiosError, type AxiosAdapter } from 'axios';

interface Received {
  /** "GET /picks". */
  call: string;
  query: any;
  body: any;
  token: string | undefined;
}

/** By method and path: a body, a failure, or a function of the request that gives either. */
export type Responses = Record<string, unknown>;

export const server = { responses: {} as Responses, received: [] as Received[] };

export function resetServer() {
  server.responses = {};
  server.received = [];
}

export function failure(code: ErrorCode | 'offline' | 'timeout') {
  if (code === 'offline') return new AxiosError(code, AxiosError.ERR_NETWORK);
  if (code === 'timeout') return new AxiosError(code, AxiosError.ETIMEDOUT);
  const status = ERROR_STATUS[code];
  const response: any = { status, data: { statusCode: status, code, message: code } };
  return new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, undefined, undefined, response);
}

export const adapter: AxiosAdapter = async (config) => {
  const request = {
    call: `${config.method!.toUpperCase()} ${config.url}`,
    query: config.params,
    body: config.data && JSON.parse(config.data),
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
  server.received.push(request);
  const response = server.responses[request.call] ?? failure('offline');
  const data = typeof response === 'function' ? await response(request) : response;
  if (data instanceof Error) throw data;
  return { data, status: 200, statusText: 'OK', headers: {}, config };
};
