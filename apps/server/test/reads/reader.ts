import { setTimeout } from 'node:timers/promises';
import type { Sport } from '@overline/core/sports';
import { expect, onTestFinished } from 'vitest';
import { Accounts } from '../../src/accounts/accounts.ts';
import { Sessions } from '../../src/accounts/sessions.ts';
import { Grants } from '../../src/entitlements/grants.ts';
import { PickJob } from '../../src/picks/pick-job.ts';
import { leagueFactory } from '../support/league.ts';
import { testServer } from '../support/server.ts';

/** A server for one test, with its factories and a `get` that holds each reply to its schema. */
export async function reader(sport: Sport, at: string) {
  const server = await testServer({ at });
  onTestFinished(server.close);
  const { app } = server;

  async function get(call: any, input: Record<string, any> = {}, token?: string) {
    // The response cache looks at the data version ten times a second.
    await setTimeout(110);
    const url = `${call.path.replace(':id', input.id)}?${new URLSearchParams({ sport, ...input })}`;
    const { status, body } = await server.call('GET', url, { token });
    expect(status, JSON.stringify(body)).toBe(200);
    expect(call.response.parse(body)).toEqual(body);
    return body;
  }

  async function tokenFor(plan?: any) {
    const email = `${plan ?? 'free'}@example.com`;
    if (plan) await app.get(Grants).give(email, plan);
    return app.get(Sessions).open(await app.get(Accounts).idOf(email));
  }

  return { ...server, get, tokenFor, make: leagueFactory(server.db, sport), job: app.get(PickJob) };
}
