import { router } from 'expo-router';
import { hrefs } from '../../navigation/hrefs';
import { changeSettings } from '../../services/account/settings';
import { useAccount } from '../../store/session';
import { usePushPermission } from './use-push-permission';

export interface NoticeSetting {
  state: 'on' | 'off' | 'denied' | 'visitor';
  toggle: () => void;
}

export function useNoticeSetting(): NoticeSetting {
  const account = useAccount();
  const { wanted, permission, askAgain } = usePushPermission();
  if (!account) return { state: 'visitor', toggle: () => router.navigate(hrefs.signIn()) };
  if (wanted && permission === 'denied') return { state: 'denied', toggle: () => void askAgain() };
  return { state: wanted ? 'on' : 'off', toggle: () => changeSettings({ notifyResults: !wanted }) };
}
