import { MINUTE } from '@overline/core/time';
import { useQuery } from '@tanstack/react-query';
import { verifyReceipts } from '../../services/account/receipts';
import { syncAccount } from '../../services/account/settings';
import { useReceipts } from '../../store/receipts';
import { useSignedIn } from '../../store/session';
import { useAudience } from '../use-access';

const RECEIPT_INTERVAL = 10_000;

/** Keeps the account in step with the server, and tells whether a purchase is still unconfirmed. */
export function useAccountSync(): { confirming: boolean } {
  const holder = useAudience('account');
  const confirming = useReceipts(({ unverified }) =>
    unverified.some(({ accountId, justBought }) => justBought && accountId === holder),
  );
  useQuery({
    queryKey: ['account-sync', holder],
    queryFn: async () => {
      await verifyReceipts();
      await syncAccount();
      return null;
    },
    enabled: useSignedIn(),
    staleTime: 0,
    refetchInterval: confirming ? RECEIPT_INTERVAL : MINUTE,
    notifyOnChangeProps: [],
  });
  return { confirming };
}
