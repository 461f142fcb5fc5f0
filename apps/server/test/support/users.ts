import { randomUUID } from 'node:crypto';
import type { PlanId } from '@overline/core/accounts/plans';
import { Accounts } from '../../src/accounts/accounts.ts';
import { Sessions } from '../../src/accounts/sessions.ts';
import { Grants } from '../../src/entitlements/grants.ts';
import type { TestServer } from './server.ts';

export const newAddress = () => `fan-${randomUUID().slice(0, 8)}@example.com`;

/** A signed-in account with these plans. */
export async function testUser({ app, call: anyone }: TestServer, ...plans: PlanId[]) {
  const email = newAddress();
  const id = await app.get(Accounts).claim(email);
  const token = await app.get(Sessions).open(id);
  for (const plan of plans) await app.get(Grants).give(email, plan);

  const call = (method: string, url: string, body?: unknown) =>
    anyone(method, url, { token, body });
  const list = async (url: string, field: string): Promise<any[]> =>
    (await call('GET', url)).body[field];
  return {
    id,
    email,
    token,
    call,
    save: (what: object) => call('PUT', '/saved-picks', { id: randomUUID(), ...what }),
    star: (playerId: string) => call('PUT', '/favorites', { playerId }),
    savedPicks: () => list('/saved-picks', 'savedPicks'),
    favorites: () => list('/favorites', 'favorites'),
    notices: () => list('/notices', 'notices'),
  };
}

export type TestUser = Awaited<ReturnType<typeof testUser>>;

/** How many of these simultaneous calls ended in each status. */
export async function statusesOf(
  count: number,
  send: (index: number) => Promise<{ status: number }>,
) {
  const tally: Record<number, number> = {};
  for (const { status } of await Promise.all(
    Array.from({ length: count }, (_, index) => send(index)),
  )) {
    tally[status] = (tally[status] ?? 0) + 1;
  }
  return tally;
}
