import type { Call } from '@overline/core/api/call';
import { SPORTS, type Sport } from '@overline/core/sports';
import { useMemo, useSyncExternalStore } from 'react';
import { audienceFor } from '../services/query-client';
import { onTick, stopAll } from '../services/ticks';
import { sportsUnlockedNow, useSession } from '../store/session';

/** Access changes with the session, and by itself when a plan runs out. */
const onAccessChange = (listener: () => void) =>
  stopAll(useSession.subscribe(listener), onTick(listener));

export function useUnlockedSports(): Sport[] {
  const names = useSyncExternalStore(onAccessChange, () => sportsUnlockedNow().join());
  return useMemo(() => SPORTS.filter((sport) => names.includes(sport)), [names]);
}

export function useAudience(access: Call['access']): string {
  return useSyncExternalStore(onAccessChange, () => audienceFor(access));
}
