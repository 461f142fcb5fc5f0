import { getNotices } from '@overline/core/api/notices';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { Sessions } from '../../src/accounts/sessions.ts';
import { deliveries } from '../../src/database/schema/saved.ts';
import { Delivery } from '../../src/notices/delivery.ts';
import { Settlement } from '../../src/saved/settlement.ts';
import { testServer, type TestServer } from '../support/server.ts';
import { testUser } from '../support/users.ts';
import { stageGame } from './slate.ts';

const send = vi.fn();
let server: TestServer;
beforeAll(async () => void (server = await testServer({ services: { push: { send } } })));
beforeEach(() => void send.mockReset());
afterAll(() => server.close());

const deliver = () => server.app.get(Delivery).run();
const pushed = () => send.mock.calls.map(([token, { state }]) => `${token} ${state}`);

async function deliverLater() {
  await server.db.update(deliveries).set({ dueAt: 0 });
  await deliver();
}

async function follower() {
  const { outcome, finish } = await stageGame(server);
  const user = await testUser(server);
  await user.call('PUT', '/push-token', { token: 'phone' });
  const pick = (await user.save(outcome())).body;
  async function score(pts: number) {
    await finish({ pts });
    await server.app.get(Settlement).run();
  }
  return { user, pick, score };
}

it('pushes a result once, in the user’s language, and lists it until it is seen', async () => {
  const { user, pick, score } = await follower();
  await user.call('PATCH', '/me', { language: 'es' });
  await score(30);
  await Promise.all([deliver(), deliver()]);
  await deliverLater();

  const { notices } = getNotices.response.parse((await user.call('GET', '/notices')).body);
  expect(notices).toMatchObject([
    { savedPickId: pick.id, name: pick.name, state: 'hit', actual: 30 },
  ]);
  expect(send.mock.calls).toEqual([['phone', notices[0], 'es']]);
  await user.call('POST', '/notices/seen', { ids: [notices[0]!.id] });
  expect(await user.notices()).toEqual([]);
});

it('tries again later, and only the phone that it missed', async () => {
  const { user, score } = await follower();
  const token = await server.app.get(Sessions).open(user.id);
  await server.call('PUT', '/push-token', { token, body: { token: 'tablet' } });
  await score(30);
  send.mockRejectedValueOnce(new Error('Push is down'));
  await deliver();
  await deliver();
  const [missed, reached] = pushed();
  expect(pushed().sort()).toEqual(['phone hit', 'tablet hit']);
  await deliverLater();
  expect(pushed()).toEqual([missed, reached, missed]);
});

it('gives up in the end, with the pick and its notice still right', async () => {
  const { user, score } = await follower();
  await score(30);
  send.mockRejectedValue(new Error('Push is down'));
  for (let run = 0; run < 14; run++) await deliverLater();
  expect(send).toHaveBeenCalledTimes(12);
  expect(await user.savedPicks()).toMatchObject([{ state: 'hit' }]);
  expect(await user.notices()).toHaveLength(1);
});

it('does not push a result that has been corrected since', async () => {
  const { score } = await follower();
  await score(20);
  await score(30);
  await deliver();
  expect(pushed()).toEqual(['phone hit']);
});

it.each([
  ['signs out', (user: any) => user.call('POST', '/auth/sign-out')],
  ['turns notices off', (user: any) => user.call('PATCH', '/me', { notifyResults: false })],
  [
    'hands the phone on',
    async () => (await testUser(server)).call('PUT', '/push-token', { token: 'phone' }),
  ],
])('pushes nothing once the user %s', async (_, act) => {
  const { user, score } = await follower();
  await score(30);
  await act(user);
  await deliver();
  expect(pushed()).toEqual([]);
  expect(await server.db.$count(deliveries)).toBe(0);
});
