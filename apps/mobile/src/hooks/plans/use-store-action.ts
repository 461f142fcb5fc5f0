import type { PlanId } from '@overline/core/accounts/plans';
import type { Account } from '@overline/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { buyPlan, restorePlans, type StoreResult } from '../../services/account/purchases';
import { signInThen } from '../../services/account/sign-in-errand';
import { useSession } from '../../store/session';
import { useServices } from '../use-services';

interface Action {
  purpose: 'purchase' | 'restore';
  work: (account: Account) => Promise<StoreResult>;
}

/** Buys or restores, one at a time, by way of Sign-in for a visitor. */
export function useStoreAction() {
  const { billing } = useServices();
  const { mutate, reset, data, isPending, variables } = useMutation({
    mutationFn: ({ work, account }: Action & { account: Account }) =>
      work(account).catch((): StoreResult => 'storeFailed'),
  });

  function run(action: Action): void {
    const { account } = useSession.getState();
    if (account) mutate({ ...action, account });
    else signInThen(action.purpose, () => run(action));
  }

  return {
    result: data,
    running: isPending ? variables.purpose : undefined,
    clearResult: reset,
    buy: (offer: { plan: PlanId; trial: boolean }) =>
      run({ purpose: 'purchase', work: (account) => buyPlan(billing, account, offer) }),
    restore: () => run({ purpose: 'restore', work: (account) => restorePlans(billing, account) }),
  };
}
