import { readdir } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { LiveServer } from './processes.ts';
import { openSite, type Site } from './site.ts';
import { picksAt, SLATE } from './tomorrow.ts';

let site: Site;
let plain: LiveServer;
let proxied: LiveServer;

beforeAll(async () => {
  site = await openSite();
  [plain, proxied] = await Promise.all([
    site.serve(),
    site.serve({ TRUST_PROXY: '127.0.0.1', ALLOWED_ORIGINS: 'https://app.example/' }),
    site.load(...SLATE),
  ]);
  await picksAt(plain, 24.5);
});
afterAll(() => site.close());

it.each([
  '/health',
  '/picks?sport=nba',
  '/picks',
  '/me',
  '/nowhere',
  '/players/%ff/games',
  '/openapi.json',
])('sends the security headers with %s', async (path) => {
  expect((await plain.call('GET', path)).headers).toMatchObject({
    'content-type': expect.stringContaining('application/json'),
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
});

it('lets a web page read replies only from this machine or a listed origin', async () => {
  async function allows(server: LiveServer, origin: string) {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    return (
      (await server.call('OPTIONS', '/me', { headers })).headers['access-control-allow-origin'] ===
      origin
    );
  }
  expect(await allows(plain, 'http://localhost:8081')).toBe(true);
  expect(await allows(plain, 'http://localhost.other.example')).toBe(false);
  expect(await allows(plain, 'https://app.example')).toBe(false);
  expect(await allows(proxied, 'https://app.example')).toBe(true);
  expect(await allows(proxied, 'https://other.example')).toBe(false);
});

it('takes a client’s address only from a trusted proxy, and only the part that the proxy wrote', async () => {
  async function clientsSeen(server: LiveServer, ...forwarded: string[]) {
    await site.query('delete from rate_limits');
    for (const addresses of forwarded) {
      const body = { email: 'fan@example.com', code: 'wrong' };
      await server.call('POST', '/auth/verify', {
        body,
        headers: { 'x-forwarded-for': addresses },
      });
    }
    return (await site.query(`select from rate_limits where key like 'client%'`)).length;
  }
  expect(await clientsSeen(plain, '192.0.2.1', '192.0.2.2')).toBe(1);
  expect(await clientsSeen(proxied, '192.0.2.1', '192.0.2.2')).toBe(2);
  expect(await clientsSeen(proxied, '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9')).toBe(1);
});

describe('a CDN', () => {
  it.each(['/picks', '/trends', '/games', '/injuries'])(
    'may keep %s briefly, unless signed in',
    async (route) => {
      const path = `${route}?sport=nba`;
      const { headers } = await plain.call('GET', path);
      expect(headers).toMatchObject({
        'cache-control': 'public, max-age=0, s-maxage=10',
        'content-encoding': 'gzip',
        vary: 'Authorization, Accept-Encoding, Origin',
      });
      expect(
        (await plain.call('GET', path, { headers: { 'if-none-match': headers.etag! } })).status,
      ).toBe(304);
      const signedIn = await plain.call('GET', path, { token: await site.signIn(plain) });
      expect(signedIn.headers['cache-control']).toBe('private, no-cache');
    },
  );

  it('may keep no refusal, and nothing of an account', async () => {
    const token = await site.signIn(plain);
    for (const path of ['/me', '/saved-picks', '/favorites', '/notices']) {
      expect((await plain.call('GET', path, { token })).headers['cache-control']).toMatch(
        /^(private|no-store)/,
      );
      expect((await plain.call('GET', path)).headers['cache-control']).toBe('no-store');
    }
  });
});

it('describes every call in OpenAPI, and holds each to the access it declares', async () => {
  const { paths } = await plain.get('/openapi.json');
  const folder = new URL('../../../../packages/core/src/api/', import.meta.url);
  const files = await Promise.all(
    (await readdir(folder)).map((name) => import(new URL(name, folder).href)),
  );
  const calls = files.flatMap((file) => Object.values<any>(file)).filter((value) => value.access);
  expect(calls.length).toBeGreaterThan(20);

  for (const { method, path, access, params, query, body } of calls) {
    const operation = paths[path.replace(/:(\w+)/, '{$1}')][method.toLowerCase()];
    expect(operation.responses[200].content['application/json'].schema, path).toBeDefined();
    expect(operation.parameters.map(({ name }: any) => name).sort(), path).toEqual(
      Object.keys({ ...params?.shape, ...query?.shape }).sort(),
    );
    expect('requestBody' in operation, path).toBe(Boolean(body));

    const refused = async (token?: string) =>
      (await plain.call(method, path, { token })).status === 401;
    expect([await refused(), await refused('ended')], path).toEqual([
      access === 'account',
      access !== 'public',
    ]);
  }
});
