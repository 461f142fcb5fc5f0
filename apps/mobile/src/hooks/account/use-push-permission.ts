import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../store/session';
import { useAudience } from '../use-access';
import { useServices } from '../use-services';

/** Asked only of an account that wants notices, and again on each return from system settings. */
export function usePushPermission() {
  const { push } = useServices();
  const wanted = useSession(({ account }) => account?.notifyResults ?? false);
  const { data: permission, refetch } = useQuery({
    queryKey: ['push-permission', useAudience('account')],
    queryFn: () => push.requestPermission(),
    enabled: wanted,
    staleTime: 0,
    networkMode: 'always',
  });
  return { wanted, permission, askAgain: refetch };
}
