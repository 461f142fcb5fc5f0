import { Injectable } from '@nestjs/common';
import { PLANS, type PlanId } from '@overline/core/accounts/plans';
import { DAY } from '@overline/core/time';
import { Accounts } from '../accounts/accounts.ts';
import { Database } from '../database/database.ts';
import { entitlements } from '../database/schema/accounts.ts';

const PERIOD_DAYS = { week: 7, month: 30, year: 365 };

/** Plans given by the operator. */
@Injectable()
export class Grants {
  constructor(
    private readonly database: Database,
    private readonly accounts: Accounts,
  ) {}

  /** Returns when the plan ends. It replaces an earlier grant of that plan, so 0 days takes one back. */
  async give(email: string, plan: PlanId, days = PERIOD_DAYS[PLANS[plan].period]): Promise<number> {
    const userId = await this.accounts.idOf(email);
    const endsAt = Date.now() + days * DAY;
    const term = { expiresAt: endsAt, endsAt };
    await this.database.db
      .insert(entitlements)
      .values({
        storeTxnId: `grant:${userId}:${plan}`,
        userId,
        plan,
        status: 'active',
        granted: true,
        ...term,
      })
      .onConflictDoUpdate({ target: entitlements.storeTxnId, set: term });
    return endsAt;
  }
}
