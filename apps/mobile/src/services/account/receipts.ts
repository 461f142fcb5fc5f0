import { verifyReceipt } from '@overline/core/api/accounts';
import { useReceipts } from '../../store/receipts';
import { useSession } from '../../store/session';
import { request } from '../api';
import { ApiError, isUnanswered, toApiError } from '../api-error';
import { inTurn } from './in-turn';
import { acceptAccount } from './settings';

/** Receipts are kept before they are sent, so that no failure loses one that was paid for. */
export function keepReceipts(
  accountId: string,
  receipts: readonly string[],
  { justBought = false } = {},
): void {
  useReceipts.setState(({ unverified }) => {
    const fresh = receipts.filter(
      (receipt) => !unverified.some((kept) => kept.receipt === receipt),
    );
    return {
      unverified: [...unverified, ...fresh.map((receipt) => ({ accountId, receipt, justBought }))],
    };
  });
}

/** Frees a deleted account's receipts for the next one to restore. */
export function dropReceipts(accountId: string): void {
  useReceipts.setState(({ unverified }) => ({
    unverified: unverified.filter((kept) => kept.accountId !== accountId),
  }));
}

async function verifyOldestFirst(): Promise<ApiError | null> {
  const { account } = useSession.getState();
  const oldest = useReceipts.getState().unverified.find((kept) => kept.accountId === account?.id);
  if (!oldest) return null;
  const body = { receipt: oldest.receipt };
  const answer = await request(verifyReceipt, { body }).then(acceptAccount, toApiError);
  const failure = answer instanceof ApiError ? answer : null;
  if (failure && isUnanswered(failure)) return failure;
  useReceipts.setState(({ unverified }) => ({
    unverified: unverified.filter((kept) => kept !== oldest),
  }));
  return (await verifyOldestFirst()) ?? failure;
}

/** Has the server verify the signed-in account's kept receipts. Gives the last failure, if any. */
export function verifyReceipts(): Promise<ApiError | null> {
  return inTurn(verifyOldestFirst);
}
