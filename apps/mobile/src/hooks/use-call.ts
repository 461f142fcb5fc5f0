import type { Call, RequestOf, ResponseOf } from '@overline/core/api/call';
import { MINUTE } from '@overline/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { callQuery } from '../services/query-client';
import { useSession } from '../store/session';
import { useAudience } from './use-access';

const RECOVERY_INTERVAL = 20_000;
const FLEETING = { meta: { persist: false }, gcTime: 5 * MINUTE };

interface Options {
  enabled?: boolean;
  /** Milliseconds between fetches while the screen is in front. */
  refetchInterval?: number;
  /** False for answers not worth keeping on the phone, such as a typed search's. */
  persist?: boolean;
}

/** Reads a call: the cached answer at once, then the server's. A hidden screen fetches nothing. */
export function useCall<C extends Call>(
  call: C,
  input: RequestOf<C>,
  { enabled = true, refetchInterval, persist = true }: Options = {},
): UseQueryResult<ResponseOf<C>> {
  const audience = useAudience(call.access);
  const allowed = useSession(({ token }) => call.access !== 'account' || token !== null);
  return useQuery({
    ...callQuery(call, input, audience),
    ...(!persist && FLEETING),
    enabled: enabled && allowed,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data && state.error?.transient ? RECOVERY_INTERVAL : refetchInterval,
  });
}
