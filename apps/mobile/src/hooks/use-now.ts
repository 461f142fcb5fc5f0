import { easternDay, MINUTE } from '@overline/core/time';
import { useCallback, useSyncExternalStore } from 'react';
import { onTick, stopAll } from '../services/ticks';
import { useServices } from './use-services';

function useClock<Reading extends string | number>(read: (now: number) => Reading): Reading {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => stopAll(onTick(listener), clock.onChange(listener)),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

/** Data time, to the minute. */
export function useNow(): number {
  return useClock((now) => now - (now % MINUTE));
}

/** The Eastern day in data time. */
export function useToday(): string {
  return useClock(easternDay);
}
