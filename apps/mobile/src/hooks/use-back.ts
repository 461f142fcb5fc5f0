import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { hrefs } from '../navigation/hrefs';

/** Goes back, or to Picks where nothing came before this screen. */
export function useBack(): () => void {
  const router = useRouter();
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(hrefs.picks())),
    [router],
  );
}
