import { getNotices, registerPushToken } from '@overline/core/api/notices';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { request } from '../../services/api';
import type { Push } from '../../services/push';
import { collectNotices, receivePush } from '../../services/saved/notices';
import { useAudience } from '../use-access';
import { useServices } from '../use-services';
import { usePushPermission } from './use-push-permission';

const COLLECT_INTERVAL = 30_000;

async function registerPhone(push: Push): Promise<string | null> {
  const token = await push.getToken();
  if (token) await request(registerPushToken, { body: { token } });
  return token;
}

/** Shows result notices: those pushed to the phone, and those collected while the app is open. */
export function useNotices(): void {
  const { push } = useServices();
  const holder = useAudience('account');
  const { wanted, permission } = usePushPermission();
  const enabled = wanted && permission === 'granted';

  useQuery({
    queryKey: [registerPushToken.path, holder],
    queryFn: () => registerPhone(push),
    enabled,
    staleTime: Infinity,
    notifyOnChangeProps: [],
  });
  useQuery({
    queryKey: [getNotices.path, holder],
    queryFn: ({ signal }) => collectNotices(signal),
    enabled,
    staleTime: 0,
    refetchInterval: COLLECT_INTERVAL,
    notifyOnChangeProps: [],
  });
  useEffect(() => (enabled ? push.onReceive(receivePush) : undefined), [enabled, push]);
}
