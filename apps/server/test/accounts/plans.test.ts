import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@overline/core/time';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { Sessions } from '../../src/accounts/sessions.ts';
import { Grants } from '../../src/entitlements/grants.ts';
import type { Purchase } from '../../src/services.ts';
import { testServer, type TestServer } from '../support/server.ts';
import { statusesOf, testUser, type TestUser } from '../support/users.ts';
import { letPass } from './real-time.ts';

const store = new Map<string, Purchase>();
let server: TestServer;

beforeAll(async () => {
  async function verify(receipt: string) {
    if (receipt === 'outage') throw new Error('The store is down');
    return store.get(receipt) ?? null;
  }
  server = await testServer({ at: '2026-01-09T18:00Z', services: { receipts: { verify } } });
});
afterAll(() => server.close());

function buy(fields: Partial<Purchase> = {}) {
  const purchase: Purchase = {
    storeTxnId: randomUUID(),
    plan: 'nba_monthly',
    status: 'active',
    expiresAt: Date.now() + 30 * DAY,
    renews: true,
    ...fields,
  };
  store.set(purchase.storeTxnId, purchase);
  return purchase.storeTxnId;
}

const redeem = (user: TestUser, receipt: string) =>
  user.call('POST', '/entitlements/verify', { receipt });
const unlocked = async ({ token }: TestUser) =>
  (await server.app.get(Sessions).callerOf(token))!.unlocked;
const account = async (user: TestUser) => (await user.call('GET', '/me')).body;

it('unlocks a plan’s own sports, and adds two plans up', async () => {
  const user = await testUser(server);
  const { body } = await redeem(user, buy());
  expect(body.entitlements).toMatchObject([
    { sports: ['nba'], status: 'active', renews: true, granted: false },
  ]);
  expect(await unlocked(user)).toEqual(['nba']);
  await redeem(user, buy({ plan: 'nfl_monthly' }));
  expect(await unlocked(user)).toEqual(['nfl', 'nba']);
});

it('changes nothing when the store refuses a receipt or is down', async () => {
  const user = await testUser(server);
  expect((await redeem(user, 'made up')).status).toBe(422);
  expect((await redeem(user, 'outage')).status).toBe(503);
  expect(await account(user)).toMatchObject({ trialUsed: false, entitlements: [] });
});

it('gives an account one trial, which it can verify again', async () => {
  const user = await testUser(server);
  const trials = [buy({ status: 'trial' }), buy({ status: 'trial' }), buy({ status: 'trial' })];
  const redeemAll = () => statusesOf(3, (index) => redeem(user, trials[index]!));
  expect(await redeemAll()).toEqual({ 200: 1, 422: 2 });
  expect(await redeemAll()).toEqual({ 200: 1, 422: 2 });
  expect(await account(user)).toMatchObject({
    trialUsed: true,
    entitlements: [{ status: 'trial' }],
  });
});

it('keeps a receipt for one account, until that account is deleted', async () => {
  const [buyer, friend] = [await testUser(server), await testUser(server)];
  const receipt = buy({ status: 'trial' });
  await redeem(buyer, receipt);
  expect((await redeem(friend, receipt)).body.code).toBe('receipt_taken');
  expect(await account(friend)).toMatchObject({ trialUsed: false, entitlements: [] });
  await buyer.call('DELETE', '/me');
  expect((await redeem(friend, receipt)).status).toBe(200);
});

it('ends with its period, has three days of grace, and comes back on renewal', async () => {
  const user = await testUser(server);
  const expiresAt = Date.now() + DAY;
  const storeTxnId = buy({ expiresAt });
  await redeem(user, storeTxnId);
  letPass(DAY);
  expect(await unlocked(user)).toEqual([]);

  await redeem(user, buy({ storeTxnId, expiresAt, status: 'grace' }));
  letPass(3 * DAY - HOUR);
  expect(await unlocked(user)).toEqual(['nba']);
  letPass(HOUR);
  expect(await unlocked(user)).toEqual([]);
  expect((await account(user)).entitlements).toMatchObject([{ status: 'expired', renews: false }]);

  expect((await redeem(user, buy({ storeTxnId }))).body.entitlements).toMatchObject([
    { status: 'active' },
  ]);
});

it('ends at once when the store takes a purchase back', async () => {
  const user = await testUser(server);
  const storeTxnId = buy();
  await redeem(user, storeTxnId);
  await redeem(user, buy({ storeTxnId, status: 'expired' }));
  expect(await unlocked(user)).toEqual([]);
});

it('grants a plan for its period, and takes it back with zero days', async () => {
  const user = await testUser(server, 'all_weekly', 'nfl_monthly');
  letPass(7 * DAY);
  expect(await unlocked(user)).toEqual(['nfl']);
  await server.app.get(Grants).give(user.email, 'nfl_monthly', 0);
  expect(await unlocked(user)).toEqual([]);
});
