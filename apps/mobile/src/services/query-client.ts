import type { Call, RequestOf, ResponseOf } from '@overline/core/api/call';
import { DAY } from '@overline/core/time';
import { onlineManager, QueryClient, queryOptions, type QueryKey } from '@tanstack/react-query';
import { sportsUnlockedNow, useSession } from '../store/session';
import { request } from './api';
import type { ApiError } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { persist?: boolean };
  }
}

export const CACHE_LIFE = 14 * DAY;

export const queryClient = new QueryClient({
  defaultOptions: {
    // No silent retries: a failure shows at once, with the cached copy or a way to try again.
    queries: { staleTime: 30_000, gcTime: CACHE_LIFE, retry: false },
    // Offline, an action fails at once instead of running later, unasked.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Whom an answer is for. A tiered answer is for a plan too, so it is hidden when the plan ends. */
export function audienceFor(access: Call['access']): string {
  if (access === 'public') return 'everyone';
  const holder = useSession.getState().account?.id ?? 'visitor';
  return access === 'account' ? holder : [holder, ...sportsUnlockedNow()].join(' ');
}

/** A call as a query, for prefetching it or writing to its cached answer. */
export function callQuery<C extends Call>(
  call: C,
  input: RequestOf<C>,
  audience = audienceFor(call.access),
) {
  return queryOptions<ResponseOf<C>>({
    queryKey: [call.path, audience, input],
    queryFn: () => request(call, input),
  });
}

export function isForPresentUser({ queryKey: [, audience] }: { queryKey: QueryKey }): boolean {
  return (['public', 'account', 'tiered'] as const).some(
    (access) => audience === audienceFor(access),
  );
}

/** Drops the answers that were for another account, or for a plan that has ended. */
export function dropOthersAnswers(): void {
  queryClient.removeQueries({ predicate: (query) => !isForPresentUser(query) });
}

useSession.subscribe(dropOthersAnswers);

/** A screen that crashed on a cached answer never gets to replace it. Offline, nothing could. */
export function dropUnshownAnswers(): void {
  if (onlineManager.isOnline()) queryClient.removeQueries({ type: 'inactive' });
}
