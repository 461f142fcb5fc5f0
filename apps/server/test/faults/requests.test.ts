import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { errorSchema } from '@overline/core/api/call';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import type { LiveServer } from './processes.ts';
import { openSite, type Site } from './site.ts';
import { picksAt, SLATE, TOMORROW } from './tomorrow.ts';

let site: Site;
let server: LiveServer;
let operations: any[];
let pick: any;

beforeAll(async () => {
  site = await openSite();
  [server] = await Promise.all([site.serve(), site.load(...SLATE)]);
  [pick] = await picksAt(server, 24.5);
  operations = Object.entries<any>((await server.get('/openapi.json')).paths).flatMap(
    ([path, methods]) =>
      Object.entries<any>(methods).map(([method, operation]) => ({ path, method, ...operation })),
  );
});
afterAll(() => site.close());

const oddValue = fc.oneof(
  fc.constantFrom<unknown>(
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      '\ud800',
      '%',
      '\\',
      "o'neal",
      '"',
      '__proto__',
      'constructor',
      'x'.repeat(3000),
    ],
    ...[
      '0000-00-00',
      '2026-02-30',
      '1900-01-01',
      '2999-12-31',
      'nba-',
      'nfl-nobody',
      'nba-bos',
      'NaN',
    ],
    ...[-1, 0.1, 2 ** 31, 1e308, 5e-324, null, [], {}],
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Mostly what the schema asks for, naming things that exist, so that a call gets past validation. */
function valueFor(name: string, schema: any): fc.Arbitrary<any> {
  return fc.oneof(
    { weight: 8, arbitrary: fittingValue(name, schema) },
    { weight: 2, arbitrary: oddValue },
    fc.constant(undefined),
  );
}

function fittingValue(name: string, schema: any): fc.Arbitrary<unknown> {
  const { anyOf, properties, items, type, format } = schema;
  if (anyOf) return fc.oneof(...anyOf.map((one: any) => fittingValue(name, one)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (items) return fc.array(valueFor(name, items), { maxLength: 3 });
  if (properties) {
    return fc.record(
      Object.fromEntries(
        Object.keys(properties).map((key) => [key, valueFor(key, properties[key])]),
      ),
    );
  }
  if (type === 'boolean') return fc.boolean();
  if (type !== 'string') return fc.constantFrom(0, 1, pick.line);
  if (format === 'uuid') return fc.oneof(fc.uuid(), fc.constant(pick.id));
  if (name === 'date') return fc.constant(TOMORROW);
  if (name === 'email') return fc.constant('odd@example.com');
  return fc.constantFrom(pick[name] ?? pick.subjectId, pick.gameId, pick.subjectId);
}

const inUrl = (value: unknown) =>
  new URLSearchParams({ v: typeof value === 'string' ? value : JSON.stringify(value) })
    .toString()
    .slice(2);

function pathFor({ path, parameters }: any): fc.Arbitrary<string> {
  return fc
    .tuple(...parameters.map(({ name, schema }: any) => valueFor(name, schema)))
    .map((values) =>
      parameters.reduce((url: string, { name, in: place }: any, index: number) => {
        if (place === 'path') return url.replace(`{${name}}`, inUrl(values[index]));
        return (
          url +
          [values[index] ?? []]
            .flat()
            .map((value) => `${name}=${inUrl(value)}&`)
            .join('')
        );
      }, `${path}?`),
    );
}

function bodyFor({ requestBody }: any): fc.Arbitrary<string> {
  const schema = requestBody?.content['application/json'].schema;
  const whole = schema
    ? valueFor('', schema).map((value) => JSON.stringify(value) ?? '')
    : fc.constant('');
  const broken = fc.constantFrom(
    '{',
    '{"__proto__":{}}',
    '['.repeat(20_000) + ']'.repeat(20_000),
    'a=1',
    '\0',
  );
  return fc.oneof({ weight: 8, arbitrary: whole }, broken);
}

const contentType = fc.oneof(
  { weight: 8, arbitrary: fc.constant('application/json') },
  fc.constantFrom(
    '',
    ';',
    'text/plain',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'application/json; charset=utf-16',
  ),
);

async function send(method: string, path: string, headers: Record<string, string>, body = '') {
  const call = request(server.url, {
    method,
    path,
    agent: false,
    headers: { 'content-length': Buffer.byteLength(body), ...headers },
  });
  const [reply] = await once(call.end(body), 'response');
  return { status: reply.statusCode, body: await json(reply) };
}

it('answers malformed requests on every route with a 4xx in the API’s shape, or succeeds', async () => {
  const succeeded = new Set();
  for (const operation of operations) {
    const authorization = `Bearer ${await site.signIn(server)}`;
    await site.query(`insert into entitlements (store_txn_id, user_id, plan, status, expires_at, ends_at)
      select id, id, 'all_annual', 'active', '2999-01-01', '2999-01-01' from users on conflict do nothing`);
    const property = fc.asyncProperty(
      pathFor(operation),
      bodyFor(operation),
      contentType,
      async (path, body, type) => {
        const reply = await send(
          operation.method,
          path,
          { authorization, 'content-type': type },
          body,
        );
        expect(reply.status, `${operation.method} ${server.output()}`).toBeLessThan(500);
        if (reply.status === 200) succeeded.add(operation);
        else expect(errorSchema.parse(reply.body).statusCode).toBe(reply.status);
      },
    );
    await fc.assert(property, { seed: 20_260_110, numRuns: 80, endOnFailure: true });
    await site.query('delete from rate_limits');
  }
  // These need a mailed code or a store's receipt.
  const unreached = operations.filter((one) => !succeeded.has(one)).map(({ path }) => path);
  expect(unreached.sort()).toEqual(['/auth/verify', '/entitlements/verify']);
}, 180_000);

it('refuses oversized requests on every route', async () => {
  const headers = {
    authorization: `Bearer ${await site.signIn(server)}`,
    'content-type': 'application/json',
  };
  const long = 'x'.repeat(20_000);
  for (const { method, path } of operations) {
    expect((await send(method, `${path}?${long}`, headers)).status).toBe(431);
    expect((await send(method, path, { authorization: long })).status).toBe(431);
    if (method === 'get') continue;
    expect((await send(method, path, { ...headers, 'content-length': '70000' })).status).toBe(413);
  }
});

it('takes a call with no body from a client that labels every call as JSON', async () => {
  const headers = {
    authorization: `Bearer ${await site.signIn(server)}`,
    'content-type': 'application/json',
  };
  expect((await send('PUT', '/favorites', headers)).status).toBe(400);
  expect((await send('DELETE', '/me', headers)).status).toBe(200);
});
