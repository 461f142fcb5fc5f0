import { getLastCode } from '@overline/dev-server/api/calls';
import { callQuery } from '@overline/mobile/src/services/query-client';
import { useQuery } from '@tanstack/react-query';
import { useDevWords } from './words';

/** A line that tells the newest sign-in code, which is followed while it is `wanted`. */
export function useLastCode(wanted: boolean): string | undefined {
  const words = useDevWords();
  const { data } = useQuery({
    ...callQuery(getLastCode, { query: {} }),
    meta: { persist: false },
    enabled: wanted,
    staleTime: 0,
    refetchInterval: 1500,
  });
  return wanted && data?.code ? `${words.lastCode}: ${data.code}` : undefined;
}
