import { ENTITLEMENT_STATUSES, PLAN_IDS } from '@overline/core/accounts/plans';
import { z } from 'zod';

const PREFIX = 'fake-receipt:';

export const purchaseSchema = z.object({
  storeTxnId: z.string().min(1).max(200),
  plan: z.enum(PLAN_IDS),
  status: z.enum(ENTITLEMENT_STATUSES),
  expiresAt: z.int(),
  renews: z.boolean(),
});
export type FakePurchase = z.infer<typeof purchaseSchema>;

/** The fake store's receipt simply states the purchase. */
export function fakeReceipt(purchase: FakePurchase): string {
  return PREFIX + JSON.stringify(purchase);
}

export function readFakeReceipt(receipt: string): FakePurchase | null {
  if (!receipt.startsWith(PREFIX)) return null;
  try {
    return purchaseSchema.parse(JSON.parse(receipt.slice(PREFIX.length)));
  } catch {
    return null;
  }
}
