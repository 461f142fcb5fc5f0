import { expect, it } from 'vitest';
import { eventually } from './processes.ts';
import { ownSite } from './site.ts';
import {
  FINAL,
  follower,
  odds,
  picksAt,
  resultsOf,
  scored,
  settledAs,
  SLATE,
  TOMORROW,
} from './tomorrow.ts';

async function servedSlate() {
  const site = await ownSite();
  const [server] = await Promise.all([site.serve(), site.load(...SLATE)]);
  return { site, server, token: await follower(site, server) };
}

const UNSETTLED = { saved: ['pending'], notices: [] };

it('shows nothing of a load that is killed, and takes the same file again', async () => {
  const { site, server, token } = await servedSlate();
  const versions = await site.hold('data_versions');
  const load = site.ops('load', await site.write(FINAL));
  await versions.reached();
  await load.kill();
  versions.release();
  expect(await site.query(`select ending from games where day = '${TOMORROW}'`)).toEqual([
    { ending: null },
  ]);

  await site.load(scored(30));
  expect((await server.get(`/games?sport=nba&date=${TOMORROW}`)).games).toMatchObject([
    { state: 'scheduled' },
  ]);
  await site.load(FINAL);
  await settledAs(server, token, 'hit');
});

it('keeps the old list when the pick job is killed, and publishes the new one on restart', async () => {
  const { site, server } = await servedSlate();
  const entries = await site.hold('pick_entries');
  const lists = await site.query('table pick_lists');
  await site.load(odds(25.5));
  await entries.reached();
  expect((await server.call('GET', '/picks?sport=nba')).status).toBe(200);
  await server.kill();
  entries.release();
  expect(await site.query('table pick_lists')).toEqual(lists);
  expect(await site.query('select distinct line from picks')).toEqual([{ line: 24.5 }]);

  await picksAt(await site.serve(), 25.5);
});

it('stores neither state nor notice when settlement is killed, and both on restart', async () => {
  const { site, server, token } = await servedSlate();
  const notices = await site.hold('notices');
  await site.load(FINAL, scored(30));
  await notices.reached();
  expect(await resultsOf(server, token)).toEqual(UNSETTLED);
  await server.kill();
  notices.release();
  expect(
    await site.query('select state from saved_picks union all select state from notices'),
  ).toEqual([{ state: 'pending' }]);

  await settledAs(await site.serve(), token, 'hit');
});

it('lets settlement finish on SIGTERM', async () => {
  const { site, server } = await servedSlate();
  const notices = await site.hold('notices');
  await site.load(FINAL, scored(30));
  await notices.reached();
  const ended = server.kill('SIGTERM');
  await eventually(() => expect(server.output()).toContain('Stopping'));
  notices.release();
  expect((await ended).code).toBe(0);
  expect(await site.query('select state from notices')).toEqual([{ state: 'hit' }]);
});

it('answers 503 while its database is cut off in the middle of work, and recovers by itself', async () => {
  const { site, server, token } = await servedSlate();
  const [{ subjectId }] = await picksAt(server, 24.5);
  const star = () => server.call('PUT', '/favorites', { token, body: { playerId: subjectId } });
  const holds = [await site.hold('notices'), await site.hold('favorites')];
  await site.load(FINAL, scored(30));
  const interrupted = star();
  for (const { reached } of holds) await reached();

  const restore = await site.cutDatabase();
  for (const reply of [await interrupted, await star(), await server.call('GET', '/health')]) {
    expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  }
  await eventually(() => expect(server.output()).toContain('Job settle'));
  for (const { release } of holds) release();
  await restore();

  expect((await star()).status).toBe(200);
  await settledAs(server, token, 'hit');
});

it('outlives its mail server, and logs JSON with no address, code or token', async () => {
  const site = await ownSite();
  const server = await site.serve();
  const email = 'private.person@example.com';
  const token = await site.signIn(server, email);
  const ask = async () => (await server.call('POST', '/auth/request', { body: { email } })).status;

  await site.smtp.stop();
  expect(await ask()).toBe(503);
  await site.smtp.start();
  site.smtp.state.refusing = true;
  expect(await ask()).toBe(503);
  site.smtp.state.refusing = false;
  expect(await ask()).toBe(200);

  await site.query('alter table users rename to moved');
  await site.query('alter table sessions rename to gone');
  const body = { email, code: site.smtp.codeFor(email) };
  expect((await server.call('POST', '/auth/verify', { body })).status).toBe(500);
  expect((await server.call('GET', `/me?email=${email}`, { token })).status).toBe(500);

  const { output } = await server.kill('SIGTERM');
  const entries = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const contexts = entries.filter(({ level }) => level === 'error').map(({ context }) => context);
  expect(contexts).toEqual(expect.arrayContaining(['Mail', 'POST /auth/verify', 'GET /me']));
  const words = JSON.stringify(entries.map(({ pid, timestamp, ...rest }) => rest));
  expect(words).not.toMatch(new RegExp(`private\\.person|${token}|${body.code}|\\d{6} is your`));
});
