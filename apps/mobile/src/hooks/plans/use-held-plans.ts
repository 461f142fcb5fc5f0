import type { Entitlement } from '@overline/core/api/accounts';
import { useSyncExternalStore } from 'react';
import { onTick } from '../../services/ticks';
import { useAccount } from '../../store/session';

/** The account's plans that unlock something now, and the one that ended last. */
export function useHeldPlans(): { current: Entitlement[]; lastEnded: Entitlement | undefined } {
  // The server lists them by their end, the latest first.
  const held = useAccount()?.entitlements ?? [];
  const running = useSyncExternalStore(
    onTick,
    () => held.filter(({ endsAt }) => Date.parse(endsAt) > Date.now()).length,
  );
  const ended = held[running];
  return { current: held.slice(0, running), lastEnded: ended && { ...ended, status: 'expired' } };
}
