import { PLAN_IDS, PLANS, type PlanId } from '@overline/core/accounts/plans';
import { DAY } from '@overline/core/time';
import {
  fakeReceipt,
  purchaseSchema,
  type FakePurchase,
} from '@overline/dev-server/api/fake-receipt';
import type { Billing } from '@overline/mobile/src/services/billing';
import { persistedStore } from '@overline/mobile/src/store/persisted-store';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

const PRICES: Record<PlanId, string> = {
  all_annual: '$99.99',
  all_monthly: '$14.99',
  all_weekly: '$5.99',
  nfl_monthly: '$9.99',
  nba_monthly: '$9.99',
};
const PERIOD_DAYS = { week: 7, month: 30, year: 365 };

export const PURCHASE_ENDINGS = ['purchased', 'refused', 'cancelled'] as const;

const storeSchema = z.object({
  /** Like a real store's, they belong to the phone's user and not to an Overline account. */
  purchases: z.array(purchaseSchema),
  nextPurchase: z.enum(PURCHASE_ENDINGS),
});

export const useFakeStore = persistedStore('dev-store', storeSchema, {
  purchases: [],
  nextPurchase: 'purchased',
});

const listeners = new Set<(receipt: string) => void>();

function report(purchase: FakePurchase): void {
  listeners.forEach((listener) => listener(fakeReceipt(purchase)));
}

function newTerm(plan: PlanId, trial: boolean) {
  const days = trial ? PLANS[plan].trialDays : PERIOD_DAYS[PLANS[plan].period];
  return {
    status: trial ? 'trial' : 'active',
    expiresAt: Date.now() + days * DAY,
    renews: true,
  } as const;
}

function sell(plan: PlanId, trial: boolean): FakePurchase {
  const purchase = { storeTxnId: randomUUID(), plan, ...newTerm(plan, trial) };
  useFakeStore.setState(({ purchases }) => ({ purchases: [...purchases, purchase] }));
  return purchase;
}

function changeRunning(change: (purchase: FakePurchase) => Partial<FakePurchase>): void {
  const before = useFakeStore.getState().purchases;
  const purchases = before.map((one) =>
    one.status === 'expired' ? one : { ...one, ...change(one) },
  );
  useFakeStore.setState({ purchases });
  purchases.filter((one) => !before.includes(one)).forEach(report);
}

/** What a store does by itself, on command. */
export const storeCommands = {
  grant: (plan: PlanId) => report(sell(plan, false)),
  renew: () => changeRunning(({ plan }) => newTerm(plan, false)),
  failRenewal: () => changeRunning(() => ({ status: 'grace', expiresAt: Date.now() })),
  expire: () => changeRunning(() => ({ status: 'expired', expiresAt: Date.now(), renews: false })),
};

export const fakeBilling: Billing = {
  getPlans: () => Promise.resolve(PLAN_IDS.map((id) => ({ id, price: PRICES[id] }))),
  purchase(plan, { trial }) {
    const status = useFakeStore.getState().nextPurchase;
    useFakeStore.setState({ nextPurchase: 'purchased' });
    return Promise.resolve(
      status === 'purchased' ? { status, receipt: fakeReceipt(sell(plan, trial)) } : { status },
    );
  },
  restore: () => Promise.resolve(useFakeStore.getState().purchases.map(fakeReceipt)),
  onEntitlementChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
