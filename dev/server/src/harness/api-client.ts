import type { Call, RequestOf, ResponseOf } from '@overline/core/api/call';

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

function pathOf<C extends Call>(call: C, parts: RequestOf<C>): string {
  const { params = {}, query } = parts as Parts;
  const path = call.path.replace(/:(\w+)/g, (_, name: string) => params[name] ?? '');
  return query ? `${path}?${new URLSearchParams(query).toString()}` : path;
}

/** Makes a call as the app would, and fails on any refusal. */
export async function callApi<C extends Call>(
  { url, token }: { url: string; token?: string },
  call: C,
  parts: RequestOf<C>,
): Promise<ResponseOf<C>> {
  const { body } = parts as Parts;
  const reply = await fetch(url + pathOf(call, parts), {
    method: call.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  if (!reply.ok) throw new Error(`${call.method} ${call.path} gave ${await reply.text()}`);
  return call.response.parse(await reply.json()) as ResponseOf<C>;
}
