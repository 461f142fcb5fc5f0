import { randomUUID } from 'node:crypto';
import type { PlanId } from '@overline/core/accounts/plans';
import { verifyReceipt, type Account } from '@overline/core/api/accounts';
import type { Call, RequestOf } from '@overline/core/api/call';
import type { Sport } from '@overline/core/sports';
import { DAY } from '@overline/core/time';
import { advanceClock, devSignIn, getLastCode, loadSheets } from '@overline/dev-server/api/calls';
import { fakeReceipt } from '@overline/dev-server/api/fake-receipt';
import { callApi } from '@overline/dev-server/harness/api-client';

export interface User {
  token: string;
  account: Account;
}

export const newEmail = () => `fan-${randomUUID().slice(0, 8)}@example.com`;

/** The server, as a journey reaches it without the app. */
export class Api {
  constructor(readonly url: string) {}

  call<C extends Call>(call: C, parts: RequestOf<C>, user?: Pick<User, 'token'>) {
    return callApi({ url: this.url, token: user?.token }, call, parts);
  }

  signIn(email: string): Promise<User> {
    return this.call(devSignIn, { body: { email, preferences: { ageConfirmed: true } } });
  }

  /** An account that no other journey uses. */
  async newUser(plan: PlanId | 'free' = 'free'): Promise<User> {
    const user = await this.signIn(newEmail());
    if (plan === 'free') return user;
    const term = { status: 'active', expiresAt: Date.now() + 7 * DAY, renews: true } as const;
    const receipt = fakeReceipt({ storeTxnId: randomUUID(), plan, ...term });
    return { ...user, account: await this.call(verifyReceipt, { body: { receipt } }, user) };
  }

  async lastCode(email: string) {
    return (await this.call(getLastCode, { query: { email } })).code;
  }
}

/** A server that one journey has to itself, and so may change. */
export class PrivateApi extends Api {
  /** Loads CSV text, which may be indented, then runs the pick job and settlement. */
  async load(...sheets: string[]) {
    const unindented = sheets.map((sheet) => sheet.trim().replace(/^ +/gm, ''));
    await this.call(loadSheets, { body: { sheets: unindented } });
  }

  advance(past: { gameId?: string; sport?: Sport } = {}) {
    return this.call(advanceClock, { body: past });
  }
}
