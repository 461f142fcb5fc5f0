import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readSettings } from '../../src/settings.ts';
import { eventually, type Env } from './processes.ts';
import { openSite, type Site } from './site.ts';

let site: Site;
beforeAll(async () => void (site = await openSite()));
afterAll(() => site.close());

async function refusal({ ended }: ReturnType<Site['start']>) {
  const { code, output } = await ended;
  expect(code).toBe(1);
  expect(output).toMatch(/^.+\n$/);
  return output;
}

describe('a start that can’t succeed stops with one line', () => {
  it('that names every missing setting', async () => {
    const none = { DATABASE_URL: undefined, SMTP_URL: undefined, MAIL_FROM: '' };
    expect(await refusal(site.start(none))).toMatch(
      /DATABASE_URL is not set.*SMTP_URL is not set.*MAIL_FROM is not set/,
    );
  });

  it('that names a missing database', async () => {
    const url = new URL(site.settings.DATABASE_URL);
    url.pathname += '_missing';
    expect(await refusal(site.start({ DATABASE_URL: url.href }))).toMatch(/DATABASE_URL.*_missing/);
  });

  it('that names a port in use', async () => {
    expect(await refusal(site.start({ PORT: new URL(site.smtp.url).port }))).toMatch(
      /PORT.*in use/,
    );
  });

  it.each<Env>([
    { DATABASE_URL: 'mysql://user:secret@db.example/overline' },
    { SMTP_URL: 'mail.example:25' },
    { SMTP_URL: 'smtp://' },
    { MAIL_FROM: 'Overline' },
    { PORT: 'eighty' },
    { PORT: '70000' },
    { TRUST_PROXY: 'true' },
    { TRUST_PROXY: '0.0.0.0/0' },
    { ALLOWED_ORIGINS: '*' },
  ])('that says what is wanted in place of %j', (bad) => {
    expect(() => readSettings({ ...site.settings, ...bad })).toThrow(
      new RegExp(`^${Object.keys(bad)} must (?!.*secret)[^;]+$`),
    );
  });
});

it('has a scheduled queue for every job, and runs each once at the start', async () => {
  const server = await site.serve({ DROP_FOLDER: await site.write() });
  const queues = await site.query(`select name from pgboss.queue where name !~ '^__' order by 1`);
  expect(queues).toContainEqual({ name: 'settle' });
  expect(await site.query('select name from pgboss.schedule order by 1')).toEqual(queues);
  await eventually(async () =>
    expect(await site.query('select name from job_runs where failure is null order by 1')).toEqual(
      queues,
    ),
  );
  await server.kill();
});

it('finishes the calls in hand on SIGTERM, takes no more, and lets their connections go', async () => {
  const server = await site.serve();
  const headers = {
    authorization: `Bearer ${await site.signIn(server)}`,
    'content-type': 'application/json',
  };
  const users = await site.hold('users');
  const call = request(`${server.url}/me`, {
    method: 'PATCH',
    headers,
    agent: new Agent({ keepAlive: true }),
  });
  const answered = once(call.end('{"theme":"dark"}'), 'response');
  await users.reached();

  const ended = server.kill('SIGTERM');
  await eventually(() => expect(server.get('/health')).rejects.toThrow());
  users.release();
  const [reply] = await answered;
  expect([reply.statusCode, reply.headers.connection]).toEqual([200, 'close']);
  expect((await ended).code).toBe(0);
  expect(await site.query('select theme from users')).toEqual([{ theme: 'dark' }]);
});

describe('ops grant', () => {
  it('gives a plan to an address that signs in later', async () => {
    const { code, output } = await site.ops(
      'grant',
      ' New@Example.com',
      'nba_monthly',
      '--days',
      '3',
    ).ended;
    expect([code, output]).toEqual([
      0,
      expect.stringContaining('new@example.com has nba_monthly until'),
    ]);
    const server = await site.serve();
    const { entitlements } = await server.get('/me', await site.signIn(server, 'new@example.com'));
    expect(entitlements).toMatchObject([{ sports: ['nba'], status: 'active' }]);
    expect((Date.parse(entitlements[0].endsAt) - Date.now()) / 86_400_000).toBeCloseTo(3, 1);
  });

  it.each([
    ['fan all_weekly', 'not an e-mail address'],
    ['fan@example.com gold', 'The plans are all_annual'],
    ['fan@example.com all_weekly --days soon', 'whole number'],
  ])('refuses "%s" with one line', async (args, reason) => {
    expect(await refusal(site.ops('grant', ...args.split(' ')))).toContain(reason);
  });
});
