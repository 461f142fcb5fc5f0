import { afterAll, beforeAll, expect, it } from 'vitest';
import type { LiveServer } from './processes.ts';
import { openSite, type Site } from './site.ts';
import { FINAL, follower, odds, picksAt, scored, settledAs, SLATE } from './tomorrow.ts';

let site: Site;
let one: LiveServer;
let two: LiveServer;

beforeAll(async () => {
  site = await openSite();
  // Both find the database empty, and both set out to migrate it.
  [one, two] = await Promise.all([site.serve(), site.serve()]);
});
afterAll(() => site.close());

it('share codes, limits and sessions', async () => {
  const email = 'both@example.com';
  const post = async (server: LiveServer, path: string, code?: string) =>
    (await server.call('POST', path, { body: { email, code } })).status;
  const token = await site.signIn(one, email);
  expect((await two.call('POST', '/auth/sign-out', { token })).status).toBe(200);
  expect((await one.call('GET', '/me', { token })).status).toBe(401);

  expect([await post(one, '/auth/request'), await post(two, '/auth/request')]).toEqual([200, 429]);
  for (const server of [one, two, one, two, one]) await post(server, '/auth/verify', 'wrong');
  expect(await post(two, '/auth/verify', site.smtp.codeFor(email))).toBe(401);
});

it('publish one list, show new data on both, and make one notice for each result', async () => {
  await site.load(...SLATE);
  const tokens = [await follower(site, one), await follower(site, two)];
  await site.load(odds(25.5));
  expect(await picksAt(one, 25.5)).toEqual(await picksAt(two, 25.5));
  const repeats = `select from pick_lists l join pick_entries on list_id = l.id group by day, pick_id having count(*) > 1`;
  expect(await site.query(repeats)).toEqual([]);

  // The first server to settle is held, so the second load's job falls to the other.
  const notices = await site.hold('notices');
  await site.load(FINAL, scored(20));
  await notices.reached();
  await site.load(scored(30));
  const byHand = site.ops('settle');
  notices.release();
  expect(await byHand.ended).toEqual({ code: 0, output: expect.stringContaining('0 pending') });
  for (const token of tokens) {
    for (const server of [one, two]) await settledAs(server, token, 'miss', 'hit');
  }
});
