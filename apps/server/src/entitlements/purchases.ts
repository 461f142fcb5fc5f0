import { Injectable } from '@nestjs/common';
import { planEndsAt } from '@overline/core/accounts/plans';
import { eq } from 'drizzle-orm';
import { lockAccount } from '../accounts/account-lock.ts';
import { Database, type Tx } from '../database/database.ts';
import { entitlements, users } from '../database/schema/accounts.ts';
import { ApiError } from '../http/api-error.ts';
import { callOutside } from '../outside-call.ts';
import { Receipts, type Purchase } from '../services.ts';

async function startsTrial(tx: Tx, { storeTxnId, status }: Purchase): Promise<boolean> {
  if (status !== 'trial') return false;
  const [held] = await tx
    .select()
    .from(entitlements)
    .where(eq(entitlements.storeTxnId, storeTxnId));
  return held?.status !== 'trial';
}

async function store(tx: Tx, userId: string, purchase: Purchase): Promise<void> {
  const { storeTxnId, plan, status, expiresAt, renews } = purchase;
  const terms = {
    plan,
    status,
    expiresAt,
    renews,
    endsAt: planEndsAt(status, expiresAt, Date.now()),
  };
  const { rowCount } = await tx
    .insert(entitlements)
    .values({ storeTxnId, userId, ...terms })
    .onConflictDoUpdate({
      target: entitlements.storeTxnId,
      set: terms,
      setWhere: eq(entitlements.userId, userId),
    });
  if (!rowCount) throw new ApiError('receipt_taken', 'This purchase belongs to another account.');
}

/** Plans bought in a store. */
@Injectable()
export class Purchases {
  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
  ) {}

  async redeem(userId: string, receipt: string): Promise<void> {
    const purchase = await callOutside('The store', () => this.receipts.verify(receipt));
    if (!purchase)
      throw new ApiError('receipt_not_valid', 'The store did not confirm this purchase.');
    await this.database.transaction(async (tx) => {
      const { trialUsed } = await lockAccount(tx, userId);
      const newTrial = await startsTrial(tx, purchase);
      await store(tx, userId, purchase);
      if (!newTrial) return;
      if (trialUsed)
        throw new ApiError('receipt_not_valid', 'This account has had its free trial.');
      await tx.update(users).set({ trialUsed: true }).where(eq(users.id, userId));
    });
  }
}
