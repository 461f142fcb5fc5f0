import type { Call, RequestOf, ResponseOf } from '@overline/core/api/call';
import axios from 'axios';
import { useSession } from '../store/session';
import { loseSession } from './account/lost-session';
import { toApiError } from './api-error';

const client = axios.create({
  baseURL: process.env.EXPO_PUBLIC_API_URL,
  timeout: 10_000,
  transitional: { clarifyTimeoutError: true },
});

interface Parts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** Makes one call of the API. It fails only with an ApiError. */
export async function request<C extends Call>(
  call: C,
  input: RequestOf<C>,
): Promise<ResponseOf<C>> {
  const { params, query, body } = input as Parts;
  // A public call carries no token, so that a CDN may answer it.
  const token = call.access === 'public' ? null : useSession.getState().token;
  try {
    const { data } = await client.request<unknown>({
      method: call.method,
      url: call.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(params?.[name] ?? ''),
      ),
      params: query,
      data: body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
    return call.response.parse(data) as ResponseOf<C>;
  } catch (cause) {
    const error = toApiError(cause);
    // A late refusal of an earlier session's token says nothing of this session.
    const ours = token !== null && token === useSession.getState().token;
    if (ours && error.code === 'not_signed_in') loseSession();
    throw error;
  }
}
