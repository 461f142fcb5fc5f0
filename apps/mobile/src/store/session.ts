import { unlockedSports } from '@overline/core/accounts/plans';
import { accountSchema, type Account } from '@overline/core/api/accounts';
import type { Sport } from '@overline/core/sports';
import { z } from 'zod';
import { persistedStore } from './persisted-store';

const sessionSchema = z.object({ token: z.string().nullable(), account: accountSchema.nullable() });
const SIGNED_OUT = { token: null, account: null };

export const useSession = persistedStore('session', sessionSchema, SIGNED_OUT);

export function useAccount(): Account | null {
  return useSession((state) => state.account);
}

export function useSignedIn(): boolean {
  return useSession(({ token }) => token !== null);
}

export function startSession(session: { token: string; account: Account }): void {
  useSession.setState(session);
}

/** Ignores an answer that arrives after its account has signed out. */
export function setAccount(account: Account): void {
  if (useSession.getState().account?.id === account.id) useSession.setState({ account });
}

export function endSession(): void {
  useSession.setState(SIGNED_OUT);
}

/** Tells when an account leaves this phone, however it does. */
export function onAccountLeft(listener: () => void): void {
  useSession.subscribe(({ account }, before) => {
    if (before.account && before.account.id !== account?.id) listener();
  });
}

/** Plans run on real time, whatever the data clock says. */
export function sportsUnlockedNow(): Sport[] {
  const entitlements = useSession.getState().account?.entitlements ?? [];
  const held = entitlements.map(({ plan, endsAt }) => ({ plan, endsAt: Date.parse(endsAt) }));
  return unlockedSports(held, Date.now());
}
