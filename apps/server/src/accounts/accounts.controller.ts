import { Body, Controller } from '@nestjs/common';
import {
  deleteAccount,
  getAccount,
  updateAccount,
  type Account,
} from '@overline/core/api/accounts';
import type { BodyOf, ResponseOf } from '@overline/core/api/call';
import { Route, SignedIn, type Caller } from '../http/route.ts';
import { Accounts } from './accounts.ts';

@Controller()
export class AccountsController {
  constructor(private readonly accounts: Accounts) {}

  @Route(getAccount)
  read(@SignedIn() { userId }: Caller): Promise<Account> {
    return this.accounts.read(userId);
  }

  @Route(updateAccount)
  update(
    @SignedIn() { userId }: Caller,
    @Body({ schema: updateAccount.body }) changes: BodyOf<typeof updateAccount>,
  ): Promise<Account> {
    return this.accounts.update(userId, changes);
  }

  @Route(deleteAccount)
  async erase(@SignedIn() { userId }: Caller): Promise<ResponseOf<typeof deleteAccount>> {
    await this.accounts.erase(userId);
    return { ok: true };
  }
}
