import { useEffect } from 'react';
import { followStore } from '../../services/account/purchases';
import { dropOthersAnswers } from '../../services/query-client';
import { followQueue } from '../../services/saved/replay';
import { stopAll } from '../../services/ticks';
import { useSession } from '../../store/session';
import { useUnsentSettings } from '../../store/unsent-settings';
import { useAudience } from '../use-access';
import { useServices } from '../use-services';
import { useLanguage } from '../use-t';
import { useAccountSync } from './use-account-sync';
import { useNotices } from './use-notices';

/** All that runs behind the screens while an account is signed in. */
export function useAccountUpkeep(): void {
  const { billing } = useServices();
  const language = useLanguage();
  const accountId = useSession(({ account }) => account?.id);
  const audience = useAudience('tiered');

  // A plan can run out, or the app be closed, with no change of session to clear the cache.
  useEffect(dropOthersAnswers, [audience]);
  useEffect(
    () => (accountId ? stopAll(followQueue(), followStore(billing, accountId)) : undefined),
    [accountId, billing],
  );
  // Mail and pushes are written in what the phone shows, which "system" alone does not tell.
  useEffect(() => {
    if (accountId) useUnsentSettings.setState({ language });
  }, [accountId, language]);
  useAccountSync();
  useNotices();
}
