import { requestCode } from '@overline/core/api/accounts';
import { getLastCode } from '@overline/dev-server/api/calls';
import { callQuery } from '@overline/mobile/src/services/query-client';
import { useMutationState, useQuery } from '@tanstack/react-query';
import { useDevWords } from './words';

/** A line that tells the code last mailed to the address that is signing in. */
export function useLastCode(): string | undefined {
  const words = useDevWords();
  const [email = ''] = useMutationState({
    filters: { mutationKey: [requestCode.path] },
    select: ({ state }) => String(state.variables),
  }).slice(-1);
  const { data } = useQuery({
    ...callQuery(getLastCode, { query: { email } }),
    meta: { persist: false },
    enabled: email !== '',
    gcTime: 0,
    refetchInterval: 1000,
  });
  return data?.code ? `${words.lastCode}: ${data.code}` : undefined;
}
