import { easternDay, HOUR, MINUTE } from '@overline/core/time';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { onTick, stopAll } from '../services/ticks';
import { useServices } from './use-services';

/** Data time, rounded down to a whole unit. */
function useClock(unit: number): number {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => stopAll(onTick(listener), clock.onChange(listener)),
    [clock],
  );
  const read = useCallback(() => Math.floor(clock.now() / unit) * unit, [clock, unit]);
  return useSyncExternalStore(subscribe, read);
}

/** Data time, to the minute. */
export function useNow(): number {
  return useClock(MINUTE);
}

/** The Eastern day in data time. */
export function useToday(): string {
  const hour = useClock(HOUR);
  return useMemo(() => easternDay(hour), [hour]);
}
