import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { Sessions } from '../../src/accounts/sessions.ts';
import { Settlement } from '../../src/saved/settlement.ts';
import { testServer, type TestServer } from '../support/server.ts';
import { statusesOf, testUser } from '../support/users.ts';
import { stageGame } from './slate.ts';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

/** An account with a row of every kind. */
async function busyUser() {
  const { player, outcome, finish } = await stageGame(server);
  const user = await testUser(server, 'all_annual');
  await user.call('PUT', '/push-token', { token: `phone of ${user.id}` });
  await user.save(outcome());
  await user.star(player.id);
  await server.call('POST', '/auth/request', { body: { email: user.email } });
  await server.call('POST', '/auth/verify', { body: { email: user.email, code: 'wrong' } });
  await finish({ pts: 30 });
  await server.app.get(Settlement).run();
  return user;
}

async function tablesHolding(marks: string[]) {
  const { rows } = await server.db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const holding = [];
  for (const { name } of rows) {
    const all = JSON.stringify((await server.db.execute(sql`table ${sql.identifier(name)}`)).rows);
    if (marks.some((mark) => all.includes(mark))) holding.push(name);
  }
  return holding.sort();
}

it('lets no user read or change another’s data', async () => {
  const owner = await busyUser();
  const other = await testUser(server, 'all_annual');
  const allOf = (user: typeof owner) =>
    Promise.all([user.savedPicks(), user.favorites(), user.notices()]);
  const before = await allOf(owner);
  const [[pick], [favorite], [notice]] = before;

  await other.call('DELETE', `/saved-picks/${pick.id}`);
  await other.call('DELETE', `/favorites/${favorite.playerId}`);
  await other.call('POST', '/notices/seen', { ids: [notice.id] });
  const changed = await other.call('PATCH', '/me', {
    id: owner.id,
    email: owner.email,
    trialUsed: true,
    theme: 'dark',
  });
  expect(changed.body).toMatchObject({
    id: other.id,
    email: other.email,
    trialUsed: false,
    theme: 'dark',
  });
  expect(await allOf(owner)).toEqual(before);
  expect((await owner.call('GET', '/me')).body.theme).toBe('system');

  const { outcome } = await stageGame(server);
  expect((await other.save({ ...outcome(), id: pick.id })).body.code).toBe('id_taken');
  expect(await allOf(other)).toEqual([[], [], []]);
  expect(await owner.savedPicks()).toEqual([pick]);
});

it('leaves no row of a deleted account, and ends all its sessions', async () => {
  const user = await busyUser();
  const tablet = await server.app.get(Sessions).open(user.id);
  const marks = [user.id, user.email, user.token].flatMap((mark) => [mark, hash('sha256', mark)]);
  expect((await tablesHolding(marks)).join(' ')).toBe(
    'deliveries entitlements favorites notices rate_limits saved_picks sessions sign_in_codes users',
  );

  expect((await user.call('DELETE', '/me')).status).toBe(200);
  expect(await tablesHolding(marks)).toEqual([]);
  for (const token of [user.token, tablet]) {
    expect((await server.call('GET', '/saved-picks', { token })).status).toBe(401);
  }
});

it('keeps no save that races with the deletion', async () => {
  const { player, outcome } = await stageGame(server);
  const user = await testUser(server, 'all_annual');
  const statuses = await statusesOf(20, (index) => {
    if (index === 5) return user.call('DELETE', '/me');
    return index % 2 ? user.save(outcome()) : user.star(player.id);
  });
  expect((statuses[200] ?? 0) + (statuses[401] ?? 0)).toBe(20);
  expect(await tablesHolding([user.id])).toEqual([]);
});
