import type { PlanId } from '@overline/core/accounts/plans';

interface StorePlan {
  id: PlanId;
  /** As the store writes it for this user: "$14.99". */
  price: string;
}

type Purchase = { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'refused' };

/** An app store. A receipt unlocks nothing until the server has verified it. */
export interface Billing {
  /** None where purchases are not open. */
  getPlans(): Promise<StorePlan[]>;
  /** With `trial`, the plan begins with its free days. */
  purchase(plan: PlanId, offer: { trial: boolean }): Promise<Purchase>;
  /** The receipts that the store holds for this user. It is also called at launch, unasked. */
  restore(): Promise<string[]>;
  /** Tells of a renewal, lapse or refund. Returns the way to stop listening. */
  onEntitlementChange(listener: (receipt: string) => void): () => void;
}

/** For a build with no store: nothing is on sale. */
export const closedBilling: Billing = {
  getPlans: () => Promise.resolve([]),
  purchase: () => Promise.resolve({ status: 'refused' }),
  restore: () => Promise.resolve([]),
  onEntitlementChange: () => () => undefined,
};
