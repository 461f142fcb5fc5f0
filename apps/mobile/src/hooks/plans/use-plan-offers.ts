import { PLAN_IDS, PLANS, type PlanId } from '@overline/core/accounts/plans';
import { useQuery } from '@tanstack/react-query';
import { isCovered, trialDays } from '../../services/account/purchases';
import { useAccount } from '../../store/session';
import { useAudience, useUnlockedSports } from '../use-access';
import { useOnline } from '../use-online';
import { useServices } from '../use-services';

export interface PlanOffer {
  plan: PlanId;
  /** Unknown until the store has answered, and where it sells nothing. */
  price: string | undefined;
  trialDays: number;
  covered: boolean;
  /** Whether it includes a sport that the account already has. */
  overlaps: boolean;
}

export type StoreState = 'open' | 'closed' | 'offline' | 'failed' | 'loading';

/** The plans as this user is offered them. All five are shown while the store names none. */
export function usePlanOffers() {
  const { billing } = useServices();
  const account = useAccount();
  const unlocked = useUnlockedSports();
  const online = useOnline();
  const { data, isError, refetch } = useQuery({
    queryKey: ['store-plans', useAudience('public')],
    queryFn: () => billing.getPlans(),
    meta: { persist: false },
  });

  function storeState(): StoreState {
    if (data?.length === 0) return 'closed';
    if (!online) return 'offline';
    if (data) return 'open';
    return isError ? 'failed' : 'loading';
  }

  const offers = PLAN_IDS.map((plan): PlanOffer => ({
    plan,
    price: data?.find(({ id }) => id === plan)?.price,
    trialDays: trialDays(plan, account),
    covered: isCovered(plan, unlocked),
    overlaps: PLANS[plan].sports.some((sport) => unlocked.includes(sport)),
  })).filter(({ price }) => price || !data?.length);
  return { offers, store: storeState(), retry: () => void refetch() };
}
