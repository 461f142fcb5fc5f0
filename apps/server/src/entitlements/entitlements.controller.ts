import { Body, Controller } from '@nestjs/common';
import { verifyReceipt, type Account } from '@overline/core/api/accounts';
import type { BodyOf } from '@overline/core/api/call';
import { Accounts } from '../accounts/accounts.ts';
import { Route, SignedIn, type Caller } from '../http/route.ts';
import { Purchases } from './purchases.ts';

@Controller()
export class EntitlementsController {
  constructor(
    private readonly purchases: Purchases,
    private readonly accounts: Accounts,
  ) {}

  @Route(verifyReceipt)
  async verify(
    @SignedIn() { userId }: Caller,
    @Body({ schema: verifyReceipt.body }) { receipt }: BodyOf<typeof verifyReceipt>,
  ): Promise<Account> {
    await this.purchases.redeem(userId, receipt);
    return this.accounts.read(userId);
  }
}
