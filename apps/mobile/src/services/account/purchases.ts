import { PLANS, type PlanId } from '@overline/core/accounts/plans';
import type { Account } from '@overline/core/api/accounts';
import type { Sport } from '@overline/core/sports';
import { sportsUnlockedNow, useSession } from '../../store/session';
import { isUnanswered, type ApiError } from '../api-error';
import type { Billing } from '../billing';
import { keepReceipts, verifyReceipts } from './receipts';

export type StoreResult =
  | 'unlocked'
  | 'upToDate'
  | 'covered'
  | 'trialUsed'
  | 'cancelled'
  | 'refused'
  | 'unconfirmed'
  | 'taken'
  | 'notValid'
  | 'nothingToRestore'
  | 'storeFailed';

export function trialDays(plan: PlanId, account: Account | null): number {
  return account?.trialUsed ? 0 : PLANS[plan].trialDays;
}

/** Whether the plan would unlock nothing new. */
export function isCovered(plan: PlanId, unlocked: readonly Sport[]): boolean {
  return PLANS[plan].sports.every((sport) => unlocked.includes(sport));
}

function resultOf(failure: ApiError): StoreResult {
  if (isUnanswered(failure)) return 'unconfirmed';
  return failure.code === 'receipt_taken' ? 'taken' : 'notValid';
}

/** `trial` is what the user was shown, which a visitor's account may turn out not to be owed. */
export async function buyPlan(
  billing: Billing,
  account: Account,
  { plan, trial }: { plan: PlanId; trial: boolean },
): Promise<StoreResult> {
  if (isCovered(plan, sportsUnlockedNow())) return 'covered';
  if (trial && !trialDays(plan, account)) return 'trialUsed';
  const purchase = await billing.purchase(plan, { trial });
  if (purchase.status !== 'purchased') return purchase.status;
  keepReceipts(account.id, [purchase.receipt], { justBought: true });
  const failure = await verifyReceipts();
  if (isCovered(plan, sportsUnlockedNow())) return 'unlocked';
  return failure ? resultOf(failure) : 'notValid';
}

export async function restorePlans(billing: Billing, account: Account): Promise<StoreResult> {
  const sportsBefore = sportsUnlockedNow().length;
  keepReceipts(account.id, await billing.restore());
  const failure = await verifyReceipts();
  if (sportsUnlockedNow().length > sportsBefore) return 'unlocked';
  if (failure) return resultOf(failure);
  const held = useSession.getState().account?.entitlements ?? [];
  const paying = held.some(({ granted, status }) => !granted && status !== 'expired');
  return paying ? 'upToDate' : 'nothingToRestore';
}

/** Verifies the account's purchases again, now and on each change. Returns the way to stop. */
export function followStore(billing: Billing, accountId: string): () => void {
  const { account } = useSession.getState();
  // An account that has bought nothing takes the store's receipts only when it asks to.
  if (account?.entitlements.some(({ granted }) => !granted))
    restorePlans(billing, account).catch(() => undefined);
  return billing.onEntitlementChange((receipt) => {
    keepReceipts(accountId, [receipt]);
    void verifyReceipts();
  });
}
