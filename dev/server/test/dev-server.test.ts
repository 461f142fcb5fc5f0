import { randomBytes } from 'node:crypto';
import { SPORTS } from '@overline/core/sports';
import { easternMoment } from '@overline/core/time';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { findCluster, query } from '../src/launch/cluster.ts';
import { OwnDatabase } from '../src/launch/own-database.ts';
import { createDevServer } from '../src/server/create-dev-server.ts';
import { noProgress } from '../src/server/progress.ts';

const OPEN_LIST = { picks: Array(25).fill({ game: { state: 'scheduled' } }) };

const cluster = await findCluster();
const newDatabase = () =>
  new OwnDatabase(cluster, `overline_test_${randomBytes(6).toString('hex')}`);

describe('the dev server on the sample league', { timeout: 180_000 }, () => {
  const database = newDatabase();
  /** Late on a summer night, when neither real league plays. */
  const firstStart = Date.parse('2025-08-02T03:40Z');
  let app: Awaited<ReturnType<typeof createDevServer>> | undefined;

  async function startAt(at: number) {
    await app?.close();
    const data = { paths: [], seed: 'test', scale: 1 };
    const environment = { DATABASE_URL: database.url };
    app = await createDevServer({ environment, data, at, progress: noProgress });
  }

  const post = async (url: string, payload: object) =>
    (await app!.inject({ method: 'POST', url, payload })).json();

  async function get(url: string, login = 'premium') {
    const { token } = await post('/dev/sign-in', { email: `${login}@overline.test` });
    return (await app!.inject({ url, headers: { authorization: `Bearer ${token}` } })).json();
  }

  beforeAll(async () => {
    await database.ensure('test');
    await startAt(firstStart);
  }, 240_000);

  afterAll(async () => {
    await app?.close();
    await database.drop({ force: true });
  });

  it.each(SPORTS)('starts with open picks, injuries and a track record in %s', async (sport) => {
    expect(await get(`/picks?sport=${sport}`)).toMatchObject(OPEN_LIST);
    const injuries = JSON.stringify(await get(`/injuries?sport=${sport}`));
    for (const status of ['Q', 'OUT', 'IR']) expect(injuries).toContain(`"status":"${status}"`);
    const { hits, misses } = (await get(`/track-record?sport=${sport}`)).month.total;
    expect(hits + misses).toBeGreaterThan(80);
    expect(Math.abs(hits / (hits + misses) - 0.53)).toBeLessThan(0.12);
  });

  it('gives the test logins a history within their limits, and no notice of it', async () => {
    const { savedPicks } = await get('/saved-picks', 'basketball');
    const states = new Set(savedPicks.map(({ state }) => state));
    expect(states).toEqual(new Set(['hit', 'miss', 'void', 'pending']));
    expect((await get('/saved-picks', 'free')).savedPicks).toHaveLength(1);
    expect((await get('/favorites', 'free')).favorites).toHaveLength(2);
    expect((await get('/notices')).notices).toEqual([]);
  });

  it('settles a pick when the clock passes its game, and keeps that time on a restart', async () => {
    const pending = (await get('/saved-picks')).savedPicks.find(({ state }) => state === 'pending');
    const { now } = await post('/dev/advance', { gameId: pending.gameId });
    const settled = (await get('/saved-picks')).savedPicks.find(({ id }) => id === pending.id);
    expect(settled.state).not.toBe('pending');

    await startAt(firstStart);
    expect((await get('/dev/state')).now).toBe(now);
  });

  it('has open picks on a restart weeks later, after Sunday’s last kickoff', async () => {
    const ahead = Date.parse((await get('/dev/state')).now) - firstStart;
    await startAt(easternMoment('2025-08-17', '22:45') - ahead);
    for (const sport of SPORTS) expect(await get(`/picks?sport=${sport}`)).toMatchObject(OPEN_LIST);
  });
});

describe('the dev tools and PostgreSQL', () => {
  it('never touch a database that they did not make', async () => {
    const foreign = newDatabase();
    await query(cluster, `create database ${foreign.name}`);
    try {
      await expect(foreign.ensure('test')).rejects.toThrow('was not made by');
      await expect(foreign.drop({ force: true })).rejects.toThrow('was not made by');
    } finally {
      await query(cluster, `drop database ${foreign.name}`);
    }
  });

  it('say what to do about an address that is of no use', async () => {
    await expect(findCluster('localhost')).rejects.toThrow('DATABASE_URL must be an address');
    await expect(findCluster(newDatabase().url)).rejects.toThrow(/does not exist.*DATABASE_URL/);
  });
});
